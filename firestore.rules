rules_version = '2';

// Whatever is not allowed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function isRider() {
      return request.auth != null;
    }

    match /stations/{id} {
      allow read: if isRider();
    }
  }
}
