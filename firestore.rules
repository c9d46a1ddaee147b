rules_version = '2';

// Whatever is not allowed here is denied. Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token stays valid for an hour after its account is deleted.
    function isActive() {
      return request.auth != null
        && get(/databases/$(database)/documents/users/$(request.auth.uid)).data.deletion == null;
    }

    function hasEmail(email) {
      return isActive()
        && request.auth.token.get('email_verified', false) == true
        && request.auth.token.email == email;
    }

    function isMember(event) {
      return isActive() && request.auth.uid in event.data.memberIds;
    }

    function isSender(card) {
      return isActive() && request.auth.uid == card.data.senderId;
    }

    function getEvent(eventId) {
      return get(/databases/$(database)/documents/events/$(eventId));
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isDisplayName(value) {
      return value is string && value.trim().size() > 0 && value.size() <= 60;
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && resource.data.deletion == null
        && changesOnly(['displayName', 'receivesDigest', 'boardReadTimes', 'favoriteDesignIds'])
        && isDisplayName(request.resource.data.displayName)
        && request.resource.data.receivesDigest is bool
        && request.resource.data.boardReadTimes is map
        && request.resource.data.favoriteDesignIds is list
        && request.resource.data.favoriteDesignIds.size() <= 500;

      match /notifications/{notificationId} {
        allow read: if isUser(userId) && isActive();
      }
    }

    match /ads/{adId} {
      allow read: if request.auth != null;
    }

    match /coHostInvitations/{invitationId} {
      allow read: if hasEmail(resource.data.email);
    }

    match /cards/{cardId} {
      allow read: if isSender(resource);

      match /recipients/{recipientId} {
        allow read: if isSender(get(/databases/$(database)/documents/cards/$(cardId)));
      }
    }

    match /events/{eventId} {
      allow read: if isMember(resource);

      match /{collectionName}/{documentId} {
        allow read: if isMember(getEvent(eventId))
          && collectionName in ['guests', 'summaries', 'coHosts', 'potluckItems', 'polls', 'posts'];
      }
    }
  }
}
