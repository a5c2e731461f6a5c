rules_version = '2';

// A client writes only what it captured, as its owner. Everything else is written by Cloud
// Functions, which bypass these rules. A collection that is not listed here is denied.
service cloud.firestore {
  match /databases/{database}/documents {
    function getPath(collectionName, id) {
      return /databases/$(database)/documents/$(collectionName)/$(id);
    }

    function getUser() {
      return get(getPath('users', request.auth.uid)).data;
    }

    // An ID token outlives a deactivation or role change by up to an hour, so its claims must
    // still agree with the user's document.
    function matchesToken(user) {
      return user.active == true
        && user.org_id == request.auth.token.org_id
        && user.role == request.auth.token.role;
    }

    function isMember() {
      return request.auth != null && matchesToken(getUser());
    }

    function isMemberOf(record) {
      return isMember() && record.org_id == request.auth.token.org_id;
    }

    function isOwnerOf(record) {
      return isMemberOf(record) && record.owner_id == request.auth.uid;
    }

    // A manager or admin whose region is null manages every region.
    function isManagerOf(record) {
      return isMemberOf(record)
        && request.auth.token.role in ['manager', 'admin']
        && (getUser().region == null || record.region == getUser().region);
    }

    function isAdminOf(record) {
      return isMemberOf(record) && request.auth.token.role == 'admin';
    }

    // Lets a phone tell "not received" from "refused" when it reads a record back.
    function isMemberReadingMissingDocument() {
      return resource == null && isMember();
    }

    // The incoming document belongs to the calling worker and has exactly the device's fields,
    // so no server-only field can be forged.
    function isWorkerWriting(id, fieldNames) {
      let record = request.resource.data;
      return isOwnerOf(record)
        && request.auth.token.role == 'worker'
        && isId(id)
        && record.id == id
        && record.keys().toSet() == fieldNames.toSet();
    }

    // Firestore reserves ids of the form __name__, so a trigger could not read such a document.
    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,128}') && !value.matches('__.*__');
    }

    // Any device clock passes, up to the year 5138. A larger value could not be exported as a date.
    function isInstant(value) {
      return value is int && math.abs(value) < 100000000000000;
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isPosition(lat, lon) {
      return (lat == null && lon == null) || (math.abs(lat) <= 90 && math.abs(lon) <= 180);
    }

    match /organisations/{organisationId} {
      allow get: if isMemberOf(resource.data);
    }

    match /users/{userId} {
      // Readable with an outdated role claim, which is how a client learns to refresh its token.
      allow get: if request.auth.uid == userId && resource.data.active == true;
      allow get, list: if isManagerOf(resource.data);
      allow update: if request.auth.uid == userId
        && isMember()
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['locale'])
        && request.resource.data.locale in ['en', 'ru'];
    }

    match /devices/{deviceId} {
      allow get, list: if isManagerOf(resource.data);
    }

    match /products/{productId} {
      allow get, list: if isMemberOf(resource.data);
    }

    match /cataloguePages/{pageId} {
      allow get: if isMemberReadingMissingDocument() || isMemberOf(resource.data);
    }

    match /templates/{templateVersionId} {
      allow get, list: if isMemberOf(resource.data);
    }

    match /plans/{planId} {
      allow get, list: if isManagerOf(resource.data);
    }

    match /workerStats/{statsId} {
      allow get, list: if isManagerOf(resource.data);
    }

    match /integrationRuns/{runId} {
      allow get, list: if isAdminOf(resource.data);
    }

    match /tasks/{taskId} {
      allow get, list: if isManagerOf(resource.data)
        || (isMemberOf(resource.data) && resource.data.assignee_id == request.auth.uid);
    }

    match /outlets/{outletId} {
      function isApprovedInOwnRegion(outlet) {
        return isMemberOf(outlet) && outlet.status == 'approved' && outlet.region == getUser().region;
      }

      function isValidCensusOutlet(outlet) {
        return outlet.status == 'pending'
          && outlet.created_by == request.auth.uid
          && isText(outlet.name, 300) && outlet.name.trim().size() > 0
          && outlet.type in ['shop', 'kiosk', 'supermarket', 'pharmacy', 'other']
          && isText(outlet.address, 300)
          && (outlet.contact_name == null || isText(outlet.contact_name, 300))
          && isText(outlet.notes, 2000)
          && isPosition(outlet.lat, outlet.lon)
          && isId(outlet.facade_media_id)
          && outlet.created_at is int;
      }

      allow get: if isMemberReadingMissingDocument();
      allow get, list: if isManagerOf(resource.data)
        || isOwnerOf(resource.data)
        || isApprovedInOwnRegion(resource.data);
      allow create: if isWorkerWriting(outletId, [
          'id', 'org_id', 'owner_id', 'created_by', 'status', 'name', 'type', 'address', 'lat', 'lon',
          'contact_name', 'notes', 'facade_media_id', 'created_at'
        ])
        && isValidCensusOutlet(request.resource.data);
    }

    match /lastVisitPages/{pageId} {
      allow get, list: if isMemberOf(resource.data) && resource.data.region == getUser().region;
    }

    match /visits/{visitId} {
      // Anyone who was ever the assignee qualifies, so a changed plan never refuses finished work.
      function wasAssignedToOwner(task, visit) {
        return task.org_id == visit.org_id && visit.owner_id in task.assignee_ids;
      }

      // An unplanned visit has no task yet and names itself as the task.
      function isForOwnTask(visit) {
        let taskPath = getPath('tasks', visit.task_id);
        return exists(taskPath)
          ? wasAssignedToOwner(get(taskPath).data, visit)
          : visit.task_id == visit.id;
      }

      function isValidVisit(visit) {
        return isId(visit.task_id) && isId(visit.outlet_id) && isId(visit.device_id)
          && (visit.previous_visit_id == null || isId(visit.previous_visit_id))
          && visit.revision is int && visit.revision >= 1
          && visit.steps is list && visit.steps.size() > 0
          && visit.steps.hasOnly(['questionnaire', 'media', 'stock', 'order'])
          && (visit.template_id == null || (isId(visit.template_id) && visit.template_version is int))
          && isInstant(visit.started_at) && isInstant(visit.sent_at)
          && (visit.finished_at == null || isInstant(visit.finished_at))
          && isPosition(visit.start_lat, visit.start_lon) && isPosition(visit.end_lat, visit.end_lon)
          && (visit.start_accuracy_m == null || visit.start_accuracy_m is number)
          && visit.answers is map
          && visit.media_ids is list && visit.media_ids.size() <= 200
          && visit.outcome in ['completed', 'not_possible']
          && visit.not_possible_reason in [null, 'closed', 'refused_entry', 'moved', 'other']
          && isText(visit.not_possible_comment, 2000)
          && visit.get('is_awaiting_receipt', true) == true
          && visit.device_flags is list
          && visit.device_flags.hasOnly(['low_accuracy', 'no_position', 'mocked_location']);
      }

      function isWorkerWritingVisit() {
        let optionalNames = 'is_awaiting_receipt' in request.resource.data ? ['is_awaiting_receipt'] : [];
        return isWorkerWriting(visitId, [
            'id', 'org_id', 'owner_id', 'task_id', 'outlet_id', 'previous_visit_id', 'device_id',
            'revision', 'steps', 'template_id', 'template_version', 'started_at', 'start_lat',
            'start_lon', 'start_accuracy_m', 'finished_at', 'end_lat', 'end_lon', 'answers',
            'media_ids', 'outcome', 'not_possible_reason', 'not_possible_comment', 'device_flags',
            'sent_at'
          ].concat(optionalNames))
          && isValidVisit(request.resource.data);
      }

      allow get: if isMemberReadingMissingDocument();
      allow get, list: if isOwnerOf(resource.data) || isManagerOf(resource.data);
      allow create: if isWorkerWritingVisit() && isForOwnTask(request.resource.data);
      allow update: if isWorkerWritingVisit()
        && resource.data.owner_id == request.auth.uid
        && resource.data.finished_at == null
        && request.resource.data.task_id == resource.data.task_id
        && request.resource.data.revision >= resource.data.revision;
    }

    // An order or stock count has its visit's id and is written in the batch that finishes it.
    // Rules cannot iterate over lines, so the visit trigger validates them.
    function isAttachedToFinishingVisit(record) {
      let visitPath = getPath('visits', record.id);
      let visit = getAfter(visitPath).data;
      return record.visit_id == record.id
        && visit.owner_id == request.auth.uid
        && visit.outlet_id == record.outlet_id
        && visit.finished_at != null
        && (!exists(visitPath) || get(visitPath).data.finished_at == null)
        && record.lines is list && record.lines.size() > 0 && record.lines.size() <= 1000;
    }

    match /orders/{orderId} {
      allow get, list: if isOwnerOf(resource.data) || isManagerOf(resource.data);
      allow create: if isWorkerWriting(orderId, [
          'id', 'org_id', 'owner_id', 'visit_id', 'outlet_id', 'lines', 'total_cents', 'status'
        ])
        && request.resource.data.status == 'sent'
        && request.resource.data.total_cents is int
        && isAttachedToFinishingVisit(request.resource.data);
    }

    match /stockCounts/{stockCountId} {
      allow get, list: if isOwnerOf(resource.data) || isManagerOf(resource.data);
      allow create: if isWorkerWriting(stockCountId, [
          'id', 'org_id', 'owner_id', 'visit_id', 'outlet_id', 'lines'
        ])
        && isAttachedToFinishingVisit(request.resource.data);
    }

    match /mediaItems/{mediaId} {
      // A facade photo belongs to a census outlet, and any other file to a visit.
      function isForOwnRecord(item) {
        return item.visit_id == null
          ? item.task_id == null && get(getPath('outlets', item.outlet_id)).data.owner_id == item.owner_id
          : get(getPath('visits', item.visit_id)).data.owner_id == item.owner_id
            && get(getPath('visits', item.visit_id)).data.task_id == item.task_id;
      }

      function isValidMediaItem(item) {
        return isId(item.outlet_id)
          && (item.visit_id == null || isId(item.visit_id))
          && (item.question_id == null || isId(item.question_id))
          && item.storage_path == 'media/' + item.org_id + '/' + item.owner_id + '/' + item.id
          && item.kind in ['photo', 'video', 'audio']
          && item.content_type in ['image/jpeg', 'video/mp4', 'video/quicktime', 'audio/mp4']
          && item.size_bytes is int && item.size_bytes > 0 && item.size_bytes <= 50 * 1024 * 1024
          && (item.duration_s == null || item.duration_s is int)
          && item.captured_at is int
          && isPosition(item.lat, item.lon)
          && item.upload_state in ['queued', 'uploading', 'done', 'failed'];
      }

      function isWorkerWritingMediaItem() {
        return isWorkerWriting(mediaId, [
            'id', 'org_id', 'owner_id', 'outlet_id', 'task_id', 'visit_id', 'question_id', 'kind',
            'content_type', 'storage_path', 'duration_s', 'size_bytes', 'captured_at', 'lat', 'lon',
            'upload_state'
          ])
          && isValidMediaItem(request.resource.data)
          && isForOwnRecord(request.resource.data);
      }

      allow get: if isMemberReadingMissingDocument();
      allow get, list: if isOwnerOf(resource.data) || isManagerOf(resource.data);
      allow create: if isWorkerWritingMediaItem();
      allow update: if isWorkerWritingMediaItem()
        && resource.data.owner_id == request.auth.uid
        && resource.data.upload_state != 'done';
    }
  }
}
