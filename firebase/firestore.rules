rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // No client writes directly. An owner writes through pushChanges, which validates and merges
    // each record, and only the server writes entitlements and insights.
    match /users/{uid}/{document=**} {
      allow read: if request.auth != null && request.auth.uid == uid;
    }
  }
}
