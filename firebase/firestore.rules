rules_version = '2';

// A client writes only documents that it owns, with an exact key set. Whatever no rule allows is
// denied. Numbers and lists that repeat a constant of libs/domain have a boundary test.
service cloud.firestore {
  match /databases/{database}/documents {
    function getPath(collection, id) {
      return /databases/$(database)/documents/$(collection)/$(id);
    }

    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // The token of a deleted account stays valid for up to an hour.
    function canWriteAs(userId) {
      return isUser(userId) && !exists(getPath('deletionTombstones', userId));
    }

    function isRegistered() {
      return request.auth.token.firebase.sign_in_provider != 'anonymous';
    }

    // A revoked claim stays in the token for up to an hour, so the profile must agree.
    function isModerator() {
      return request.auth != null
        && request.auth.token.get('isModerator', false) == true
        && get(getPath('profiles', request.auth.uid)).data.isModerator == true;
    }

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
    }

    function isDocument(data, keys) {
      return hasExactKeys(data, keys.concat(['schemaVersion'])) && data.schemaVersion == 1;
    }

    function isText(value, maxLength) {
      return value is string && value.size() > 0 && value.size() <= maxLength;
    }

    function isTimetableId(value) {
      return isText(value, 200);
    }

    function isIntegerInRange(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function escapeDocumentId(value) {
      return value.replace('/', '|');
    }

    function getReportTypes() {
      return ['disruption', 'delay', 'crowding', 'inspection'];
    }

    function isReportCreatedInCommit(reportId) {
      return !exists(getPath('reports', reportId)) && existsAfter(getPath('reports', reportId));
    }

    match /reports/{reportId} {
      function isRoundedCoordinate(value, limit) {
        return value is number
          && math.abs(value) <= limit
          && math.round(value * 1000.0) / 1000.0 == value;
      }

      function hasValidLocation(report) {
        return report.stationId == null
          ? isRoundedCoordinate(report.pointLat, 90) && isRoundedCoordinate(report.pointLon, 180)
          : isTimetableId(report.stationId) && report.pointLat == null && report.pointLon == null;
      }

      function hasValidContent(report) {
        return report.type in getReportTypes()
          && (report.lineId == null || isTimetableId(report.lineId))
          && (report.direction == null || (report.lineId != null && isTimetableId(report.direction)))
          && (report.delayMin == null
            || (report.type == 'delay' && isIntegerInRange(report.delayMin, 1, 180)))
          && (report.comment == null || isText(report.comment, 200));
      }

      // createdAt comes from the device: at most 15 minutes old, and at most 1 minute ahead.
      function hasValidTimes(report) {
        let lifetimeMinutes = report.type in ['crowding', 'inspection'] ? 20 : 30;
        return report.createdAt is timestamp
          && report.createdAt >= request.time - duration.value(15, 'm')
          && report.createdAt <= request.time + duration.value(1, 'm')
          && report.expiresAt == report.createdAt + duration.value(lifetimeMinutes, 'm');
      }

      function hasInitialState(report) {
        return report.state == 'active'
          && [report.confirmCount, report.denyCount, report.flagCount] == [0, 0, 0];
      }

      // A quota holds one lastReportId, so a commit can create only one report.
      function usesQuotaSlot(authorId) {
        let quota = getAfter(getPath('reportQuotas', authorId)).data;
        return quota.lastReportId == reportId && request.time in quota.values();
      }

      function isValidReport(report, authorId) {
        return reportId.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}')
          && isDocument(report, [
            'type', 'stationId', 'pointLat', 'pointLon', 'lineId', 'direction', 'delayMin',
            'comment', 'authorEmoji', 'createdAt', 'expiresAt', 'confirmCount', 'denyCount',
            'flagCount', 'state'
          ])
          && hasValidLocation(report)
          && hasValidContent(report)
          && hasValidTimes(report)
          && hasInitialState(report)
          && report.authorEmoji == get(getPath('profiles', authorId)).data.emoji
          && getAfter(getPath('reportOwners', reportId)).data.authorId == authorId
          && usesQuotaSlot(authorId);
      }

      allow get: if resource == null || resource.data.state != 'hidden' || isModerator();
      allow list: if request.query.limit <= 500 && (resource.data.state == 'active' || isModerator());
      allow create: if canWriteAs(request.auth.uid)
        && isValidReport(request.resource.data, request.auth.uid);
    }

    match /reportOwners/{reportId} {
      // A missing record tells the outbox that its report has not been sent.
      allow get: if request.auth != null && (resource == null || isUser(resource.data.authorId));
      allow list: if isUser(resource.data.authorId);
      allow create: if isUser(request.resource.data.authorId)
        && isDocument(request.resource.data, ['authorId'])
        && isReportCreatedInCommit(reportId);
    }

    match /reportQuotas/{userId} {
      // A slot is unchanged, or it takes the server time when unused or at least an hour old.
      function isValidSlot(slot) {
        let previousUse = resource == null ? null : resource.data.get(slot, null);
        let nextUse = request.resource.data.get(slot, null);
        return nextUse == previousUse
          || (nextUse == request.time
            && (previousUse == null || previousUse <= request.time - duration.value(1, 'h')));
      }

      allow get: if isUser(userId);
      allow create, update: if isUser(userId)
        && request.resource.data.keys().hasOnly([
          'schemaVersion', 'lastReportId', 'slot0', 'slot1', 'slot2', 'slot3', 'slot4', 'slot5'
        ])
        && request.resource.data.schemaVersion == 1
        && isValidSlot('slot0') && isValidSlot('slot1') && isValidSlot('slot2')
        && isValidSlot('slot3') && isValidSlot('slot4') && isValidSlot('slot5')
        && isReportCreatedInCommit(request.resource.data.lastReportId);
    }

    match /votes/{voteId} {
      function isOpenForVotes(reportId) {
        let report = get(getPath('reports', reportId)).data;
        return report.state == 'active' && request.time < report.expiresAt;
      }

      // The report of a deleted account has no owner record.
      function isAuthor(reportId) {
        let ownerPath = getPath('reportOwners', reportId);
        return exists(ownerPath) && isUser(get(ownerPath).data.authorId);
      }

      function isValidVote(vote) {
        return isDocument(vote, ['reportId', 'userId', 'kind', 'createdAt', 'isCounted'])
          && voteId == vote.reportId + '_' + vote.userId
          && vote.kind in ['confirm', 'deny', 'flag']
          && vote.createdAt == request.time
          && vote.isCounted == false
          && isOpenForVotes(vote.reportId)
          && !isAuthor(vote.reportId);
      }

      // Decided by the id, so the result does not reveal whether another rider has voted.
      allow get: if request.auth != null && voteId.matches('.+_' + request.auth.uid);
      allow list: if isUser(resource.data.userId);
      allow create: if canWriteAs(request.resource.data.userId)
        && isValidVote(request.resource.data);
    }

    match /profiles/{userId} {
      function isValidQuietHours(quietHours) {
        return quietHours == null
          || (hasExactKeys(quietHours, ['startHour', 'endHour'])
            && isIntegerInRange(quietHours.startHour, 0, 23)
            && isIntegerInRange(quietHours.endHour, 0, 23));
      }

      function isValidFollowAlerts(followAlerts) {
        return hasExactKeys(followAlerts, ['isPushEnabled', 'reportTypes', 'quietHours'])
          && followAlerts.isPushEnabled is bool
          && followAlerts.reportTypes is list
          && followAlerts.reportTypes.size() <= getReportTypes().size()
          && followAlerts.reportTypes.hasOnly(getReportTypes())
          && isValidQuietHours(followAlerts.quietHours);
      }

      function isValidProfile(profile) {
        return isDocument(profile, [
            'isAnonymous', 'emoji', 'weeklyOptIn', 'analyticsConsent', 'isModerator', 'locale',
            'followAlerts'
          ])
          && profile.isAnonymous is bool
          && profile.weeklyOptIn is bool
          && (isRegistered() || (profile.isAnonymous && !profile.weeklyOptIn))
          && profile.analyticsConsent is bool
          && profile.locale in ['de', 'en', 'es', 'tr']
          && isValidFollowAlerts(profile.followAlerts);
      }

      function isRiderEmoji(emoji) {
        return emoji in [
          '🦊', '🐙', '🦉', '🐢', '🌵', '🐻', '🐼', '🐨', '🦁', '🐯', '🐸', '🐧', '🦆', '🦋', '🐝', '🐞',
          '🐳', '🐬', '🦀', '🦔', '🐰', '🐹', '🦄', '🦒', '🌻', '🍀', '🍄', '🍋', '🍉', '🥨', '🎈', '🚀'
        ];
      }

      allow get: if isUser(userId);
      allow create: if canWriteAs(userId)
        && isValidProfile(request.resource.data)
        && isRiderEmoji(request.resource.data.emoji)
        && request.resource.data.isModerator == false;
      allow update: if canWriteAs(userId)
        && isValidProfile(request.resource.data)
        && !request.resource.data.diff(resource.data).affectedKeys().hasAny(['emoji', 'isModerator']);
    }

    // The owner adds a device's token; the callable deletePushToken removes it.
    match /pushTokens/{userId} {
      // Rules have no loops, so a write adds at most one token and only that one is checked.
      function isValidTokenList(tokens) {
        let addedTokens = tokens.removeAll(resource == null ? [] : resource.data.tokens);
        return tokens is list
          && tokens.size() <= 100
          && (addedTokens.size() == 0 || (addedTokens.size() == 1 && isText(addedTokens[0], 1000)));
      }

      allow get: if isUser(userId) && isRegistered();
      allow create, update: if canWriteAs(userId)
        && isRegistered()
        && isDocument(request.resource.data, ['tokens'])
        && isValidTokenList(request.resource.data.tokens);
    }

    match /follows/{followId} {
      function isValidFollow(follow) {
        return isDocument(follow, ['userId', 'targetType', 'targetId', 'createdAt'])
          && follow.targetType in ['line', 'station']
          && isTimetableId(follow.targetId)
          && follow.createdAt == request.time
          && followId == [follow.userId, follow.targetType, escapeDocumentId(follow.targetId)].join('_');
      }

      // Decided by the id, so the result does not reveal what another rider follows.
      allow get, delete: if request.auth != null
        && isRegistered()
        && followId.matches(request.auth.uid + '_(line|station)_.+');
      allow list: if isUser(resource.data.userId) && isRegistered();
      allow create, update: if canWriteAs(request.resource.data.userId)
        && isRegistered()
        && isValidFollow(request.resource.data);
    }

    match /badgeProgress/{userId} {
      allow get: if isUser(userId);
    }

    match /weeklyScores/{scoreId} {
      allow get: if request.auth != null && scoreId.matches('.+_' + request.auth.uid);
      allow list: if isUser(resource.data.userId);
    }

    match /inspectionStats/{statId} {
      allow read: if true;
    }

    match /eventNotices/{noticeId} {
      allow read: if true;
    }

    match /timetables/{timetableId} {
      allow get: if true;

      match /chunks/{chunkIndex} {
        allow get: if true;
      }
    }

    match /moderationLog/{entryId} {
      allow read: if isModerator();
    }
  }
}
