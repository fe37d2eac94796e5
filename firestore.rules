rules_version = '2';

// No rule allows a write. An owner writes through the `api` function, which validates and numbers
// each record, and only the server writes entitlements. A path without a rule is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    match /users/{userId}/records/{recordKey} {
      allow read: if isOwner(userId);
    }

    match /entitlements/{userId} {
      allow read: if isOwner(userId);
    }
  }
}
