rules_version = '2';

// Anything not allowed here is denied. Cloud Functions use the Admin SDK, which bypasses rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /profiles/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      function changesOnlyAnonymity() {
        return request.resource.data.diff(resource.data).affectedKeys().hasOnly(['isAnonymous'])
          && request.resource.data.isAnonymous is bool;
      }

      allow get: if isOwner();
      allow update: if isOwner() && changesOnlyAnonymity() && !('isDeleting' in resource.data);

      match /sessions/{sessionId} {
        allow read: if isOwner();
      }
    }
  }
}
