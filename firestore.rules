rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Whatever no rule below allows is refused, and is the server's alone.

    // A password alone earns a token, so a token counts only while its device's record stands.
    function isMember() {
      return request.auth != null
        && 'deviceId' in request.auth.token
        && get(/databases/$(database)/documents/devices/$(request.auth.token.deviceId)).data.uid == request.auth.uid;
    }

    function isSelf(uid) {
      return request.auth != null && request.auth.uid == uid && isMember();
    }

    function pairId(a, b) {
      return a < b ? a + '_' + b : b + '_' + a;
    }

    function isConnectedTo(uid) {
      return get(/databases/$(database)/documents/connections/$(pairId(request.auth.uid, uid))).data.status == 'accepted';
    }

    // Rules cannot count graphemes, so this is the byte cap of domain/text.ts.
    function isText(value, maxCharacters) {
      return value is string && value.toUtf8().size() <= maxCharacters * 40;
    }

    // Erasing a document erases the file that it names, so it may name only its writer's own.
    function isOwnMediaKey(key) {
      return key is string && key.matches(request.auth.uid + '_[0-9a-f]{32}');
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    match /devices/{deviceId} {
      allow read: if isSelf(resource.data.uid);
    }
  }
}
