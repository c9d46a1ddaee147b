rules_version = '2';

// Whatever is not allowed here is denied. Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function hasEmail(email) {
      return request.auth != null
        && request.auth.token.get('email_verified', false) == true
        && request.auth.token.email == email;
    }

    function isMember(event) {
      return request.auth != null && request.auth.uid in event.data.memberIds;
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
        && changesOnly(['displayName', 'receivesDigest', 'boardReadTimes'])
        && isDisplayName(request.resource.data.displayName)
        && request.resource.data.receivesDigest is bool
        && request.resource.data.boardReadTimes is map;

      match /notifications/{notificationId} {
        allow read: if isUser(userId);
      }
    }

    match /ads/{adId} {
      allow read: if request.auth != null;
    }

    match /coHostInvitations/{invitationId} {
      allow read: if hasEmail(resource.data.email);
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
