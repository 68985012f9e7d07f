rules_version = '2';

// Paths that are not listed are closed. The functions and the operator commands bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    // Claims outlive a change of membership, so they count only while users/{uid} agrees with them.
    function hasCurrentClaims(user) {
      return user.isDisabled == false
        && user.orgId == request.auth.token.orgId
        && user.role == request.auth.token.role;
    }

    function isMember() {
      return request.auth != null
        && hasCurrentClaims(get(/databases/$(database)/documents/users/$(request.auth.uid)).data);
    }

    function isMemberOf(orgId) {
      return isMember() && request.auth.token.orgId == orgId;
    }

    function isIntBetween(value, minValue, maxValue) {
      return value is int && value >= minValue && value <= maxValue;
    }

    function isNumberBetween(value, minValue, maxValue) {
      return value is number && value >= minValue && value <= maxValue;
    }

    // The upper bound is the latest time that a JavaScript Date can hold.
    function isEpochMs(value) {
      return isIntBetween(value, 0, 8640000000000000);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,63}');
    }

    match /organisations/{orgId} {
      allow get: if isMemberOf(orgId);
    }

    match /users/{userId} {
      allow read: if isMemberOf(resource.data.orgId);
    }

    match /roadImports/{orgId} {
      allow get: if isMemberOf(orgId);
    }

    match /roadTiles/{tileId} {
      allow read: if isMemberOf(resource.data.orgId);
    }

    match /inspections/{inspectionId} {
      // Mirrors inspectionSchema in the contract, without the fields and statuses of the server.
      function isValidInspection(inspection) {
        return inspection.keys().hasOnly([
            'id', 'orgId', 'userId', 'name', 'startedAt', 'endedAt', 'distanceM', 'imageCount',
            'uploadedCount', 'skippedCount', 'status', 'errorMsg', 'trackPolylines'
          ])
          && isId(inspectionId)
          && inspection.id == inspectionId
          && (inspection.name == null || isText(inspection.name, 80))
          && isEpochMs(inspection.startedAt)
          && (inspection.endedAt == null || isEpochMs(inspection.endedAt))
          && isNumberBetween(inspection.distanceM, 0, 100000000)
          && isIntBetween(inspection.imageCount, 0, 100000)
          && isIntBetween(inspection.uploadedCount, 0, inspection.imageCount)
          && isIntBetween(inspection.skippedCount, 0, 100000000)
          && inspection.status in ['recording', 'queued', 'uploading', 'failed']
          && (inspection.errorMsg == null || isText(inspection.errorMsg, 500))
          && inspection.trackPolylines is list
          && inspection.trackPolylines.size() <= 2000;
      }

      // The server sets uploadedAt; from then on the owner can no longer write.
      function isWritableByCaller(inspection) {
        return isMemberOf(inspection.orgId)
          && inspection.userId == request.auth.uid
          && !('uploadedAt' in inspection);
      }

      function canReadInspection() {
        return isMemberOf(get(/databases/$(database)/documents/inspections/$(inspectionId)).data.orgId);
      }

      // A transaction reads the document before it creates it.
      allow get: if resource == null && isMember();
      allow read: if isMemberOf(resource.data.orgId);
      allow create, update: if (resource == null || isWritableByCaller(resource.data))
        && isWritableByCaller(request.resource.data)
        && isValidInspection(request.resource.data);

      match /captureChunks/{chunkId} {
        // Rules cannot check the elements of a list; completeUpload validates each capture.
        function isValidChunk(chunk) {
          return chunk.keys().hasOnly(['orgId', 'index', 'captures'])
            && chunk.orgId == request.auth.token.orgId
            && isIntBetween(chunk.index, 0, 399)
            && string(chunk.index) == chunkId
            && chunk.captures is list
            && isIntBetween(chunk.captures.size(), 1, 250);
        }

        allow read: if canReadInspection();
        allow create, update: if isWritableByCaller(getAfter(/databases/$(database)/documents/inspections/$(inspectionId)).data)
          && isValidChunk(request.resource.data);
      }

      match /segmentChunks/{chunkId} {
        allow read: if canReadInspection();
      }

      match /damageRatings/{ratingId} {
        allow read: if canReadInspection();
      }
    }
  }
}
