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

    match /workOrders/{workOrderId} {
      // The fields that the owner may change after creation.
      function listOwnerFields() {
        return [
          'title', 'description', 'category', 'priority', 'lat', 'lng', 'needsPlacement', 'photoKeys',
          'voiceNote', 'captureRef', 'defectId', 'status', 'completedAt', 'completedBy', 'completionNote',
          'completionPhotoKey', 'updatedAt', 'updatedBy', 'serverUpdatedAt', 'version', 'recentMutationIds'
        ];
      }

      function isAttachmentKey(key, extension) {
        return key.matches('attachments/' + request.auth.token.orgId + '(/[A-Za-z0-9_-]{1,64}){2}[.]' + extension);
      }

      function isPhotoKeyList(keys) {
        return keys is list
          && keys.size() <= 5
          && (keys.size() < 1 || isAttachmentKey(keys[0], 'jpg'))
          && (keys.size() < 2 || isAttachmentKey(keys[1], 'jpg'))
          && (keys.size() < 3 || isAttachmentKey(keys[2], 'jpg'))
          && (keys.size() < 4 || isAttachmentKey(keys[3], 'jpg'))
          && (keys.size() < 5 || isAttachmentKey(keys[4], 'jpg'));
      }

      // Rules have no loop. Splitting the joined text again proves that each element is one string.
      function isMutationIdList(ids) {
        return ids.join(' ').split(' ') == ids
          && (ids.join(' ') + ' ').matches('([A-Za-z0-9][A-Za-z0-9_-]{0,63} ){1,10}');
      }

      function isVoiceNote(note) {
        return note.size() == 4
          && isAttachmentKey(note.key, 'wav')
          && note.language.matches('[A-Za-z0-9-]{2,35}')
          && isIntBetween(note.durationMs, 0, 35000)
          && note.transcription in ['pending', 'automatic', 'none'];
      }

      function isCaptureRef(captureRef) {
        return captureRef.size() == 2
          && isId(captureRef.inspectionId)
          && isIntBetween(captureRef.seq, 0, 99999);
      }

      // Mirrors workOrderContentSchema in the contract.
      function hasValidContent(order) {
        return isText(order.title, 80)
          && order.title.trim() != ''
          && isText(order.description, 2000)
          && order.category in ['pothole', 'crack', 'marking', 'sign', 'drain', 'vegetation', 'guardrail', 'other']
          && order.priority in ['low', 'medium', 'high', 'urgent']
          && isNumberBetween(order.lat, -90, 90)
          && isNumberBetween(order.lng, -180, 180)
          && order.needsPlacement is bool
          && isPhotoKeyList(order.photoKeys)
          && (order.voiceNote == null || isVoiceNote(order.voiceNote))
          && (order.captureRef == null || isCaptureRef(order.captureRef))
          && (order.defectId == null || isText(order.defectId, 128));
      }

      function keepsCompletion(order) {
        return resource != null
          && !order.diff(resource.data).affectedKeys().hasAny([
            'status', 'completedAt', 'completedBy', 'completionNote', 'completionPhotoKey'
          ]);
      }

      function hasValidProgress(order) {
        return order.status == 'done'
          ? isEpochMs(order.completedAt)
            && (order.completedBy == request.auth.uid || keepsCompletion(order))
            && (order.completionNote == null || isText(order.completionNote, 1000))
            && (order.completionPhotoKey == null || isAttachmentKey(order.completionPhotoKey, 'jpg'))
          : order.status in ['open', 'in_progress']
            && [order.completedAt, order.completedBy, order.completionNote, order.completionPhotoKey].hasOnly([null]);
      }

      function isValidOwnerWrite(order) {
        return isMemberOf(order.orgId)
          && order.createdBy == request.auth.uid
          && order.updatedBy == request.auth.uid
          && order.serverUpdatedAt == request.time
          && order.deletedAt == null
          && order.version is int
          && isEpochMs(order.updatedAt)
          && isMutationIdList(order.recentMutationIds)
          && hasValidContent(order)
          && hasValidProgress(order);
      }

      // A transaction reads the document before it creates it.
      allow get: if resource == null && isMember();
      allow read: if isMemberOf(resource.data.orgId);

      // Only the owner writes. Everyone else, and any assignment or deletion, goes through updateWorkOrder.
      allow create: if request.resource.data.keys().hasOnly([
          'id', 'orgId', 'createdBy', 'createdAt', 'assigneeId', 'deletedAt'
        ].concat(listOwnerFields()))
        && isId(workOrderId)
        && request.resource.data.id == workOrderId
        && request.resource.data.version == 1
        && request.resource.data.assigneeId == null
        && isEpochMs(request.resource.data.createdAt)
        && isValidOwnerWrite(request.resource.data);
      allow update: if request.resource.data.diff(resource.data).affectedKeys().hasOnly(listOwnerFields())
        && request.resource.data.version == resource.data.version + 1
        && isValidOwnerWrite(request.resource.data);

      match /events/{eventId} {
        allow read: if isMemberOf(resource.data.orgId);
      }
    }
  }
}
