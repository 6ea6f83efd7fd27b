rules_version = '2';

// Whatever is not allowed here is denied. Vehicles and other riders' batteries stay closed,
// because their codes are what a scan proves.
service cloud.firestore {
  match /databases/{database}/documents {
    function accountPath() {
      return /databases/$(database)/documents/accounts/$(request.auth.uid);
    }

    function isSignedIn() {
      return request.auth != null;
    }

    // A deleted rider's token lives up to an hour.
    function isRider() {
      return isSignedIn() && (!exists(accountPath()) || get(accountPath()).data.deleted == false);
    }

    function isSelf(uid) {
      return isSignedIn() && request.auth.uid == uid && isRider();
    }

    function isText(value, longest) {
      return value is string && value.size() > 0 && value.size() <= longest;
    }

    // Rules have no loops. Joined and split again, a list is the same only if each item is text with no slash.
    function areStationIds(ids) {
      return ids is list && ids.size() <= 20
        && (ids.size() == 0 || (ids.join('/').split('/') == ids && ids.join('/').matches('[^/]{1,200}(/[^/]{1,200})*')));
    }

    function isProfile(user) {
      let fields = ['authUid', 'fullName', 'phone', 'idNumber', 'licenceNo', 'licenceExpiry', 'language',
        'notifications', 'createdAt'];
      return user.keys().hasOnly(fields.concat(['starredStationIds'])) && user.keys().hasAll(fields)
        && user.authUid == request.auth.uid
        && isText(user.fullName, 120)
        && isText(user.phone, 16) && user.phone.matches('[+][0-9]+')
        && isText(user.idNumber, 13)
        && isText(user.licenceNo, 30)
        && (user.licenceExpiry == null || user.licenceExpiry.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}'))
        && user.language in ['th', 'en']
        && user.notifications is bool
        && areStationIds(user.get('starredStationIds', []));
    }

    // These need only a sign-in, because a look-up in a rule is billed at every update.
    match /{catalogue}/{id} {
      allow read: if catalogue in ['brands', 'models', 'plans', 'pickupPoints', 'stations', 'packs', 'packParts']
        && isSignedIn();
    }

    match /{history}/{id} {
      allow read: if history in ['rentals', 'payments', 'refunds', 'swaps', 'co2Records']
        && isSelf(resource.data.userId);
    }

    // Also once deleted: that is how the rider's other devices learn of it.
    match /accounts/{uid} {
      allow get: if isSignedIn() && request.auth.uid == uid;
    }

    match /batteries/{id} {
      allow get: if isRider() && get(accountPath()).data.batteryId == id;
    }

    match /users/{uid} {
      allow get: if isSelf(uid);
      allow create: if isSelf(uid) && isProfile(request.resource.data)
        && request.resource.data.createdAt == request.time;
      allow update: if isSelf(uid) && isProfile(request.resource.data)
        && request.resource.data.createdAt == resource.data.createdAt;
    }
  }
}
