rules_version = '2';

// Whatever is not allowed here is denied. Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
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
        && changesOnly(['displayName'])
        && isDisplayName(request.resource.data.displayName);
    }

    match /ads/{adId} {
      allow read: if request.auth != null;
    }

    match /events/{eventId} {
      allow read: if isMember(resource);

      match /guests/{guestId} {
        allow read: if isMember(getEvent(eventId));
      }

      match /summaries/{summaryId} {
        allow read: if isMember(getEvent(eventId));
      }
    }
  }
}
