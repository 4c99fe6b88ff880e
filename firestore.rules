rules_version = '2';

// Everything that is not allowed below is denied. Cloud Functions bypass these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // An ID token outlives a deleted account by up to an hour, so each write needs the profile.
    function hasProfile() {
      return request.auth != null
        && exists(/databases/$(database)/documents/users/$(request.auth.uid));
    }

    function getProfile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function getMatch(matchId) {
      return get(/databases/$(database)/documents/matches/$(matchId)).data;
    }

    function isPoolMember(poolId) {
      return hasProfile() && poolId in getProfile().poolIds;
    }

    function hasActivePremium() {
      return hasProfile()
        && getProfile().premiumUntil is timestamp
        && getProfile().premiumUntil > request.time;
    }

    function hasExactKeys(fields, keys) {
      return fields.keys().hasAll(keys) && fields.keys().hasOnly(keys);
    }

    function changesOnlyKeys(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    // Accepts the output of createNameSchema in domain/text.ts: trimmed, and without control,
    // zero-width or bidirectional characters. The quantifier counts code points, as zod does;
    // size() would count an emoji twice.
    function isValidName(name, minLength, maxLength) {
      let character = '[^\\p{Cc}\\x{200B}\\x{200E}\\x{200F}\\x{2028}-\\x{202E}\\x{2060}-\\x{2069}]';
      return name is string
        && name == name.trim()
        && name.matches(character + '{' + string(minLength) + ',' + string(maxLength) + '}');
    }

    match /{collectionId}/{documentId} {
      allow read: if collectionId in [
        'teams', 'players', 'matches', 'events', 'standings', 'matchDetails', 'feedStatus'
      ];
    }

    match /users/{userId} {
      function isValidNotificationTypes(types) {
        return types is map
          && hasExactKeys(types, ['kickoff', 'goal', 'halfTime', 'fullTime', 'summary', 'reminder'])
          && types.values().hasOnly([true, false]);
      }

      function isValidProfile(profile) {
        return isValidName(profile.displayName, 2, 24)
          && profile.language in ['en', 'pt', 'es']
          && profile.theme in ['auto', 'light', 'dark']
          && profile.timeZone is string
          && profile.timeZone.size() <= 64
          && profile.notificationsOn is bool
          && isValidNotificationTypes(profile.notificationTypes);
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnlyKeys([
          'displayName', 'language', 'theme', 'timeZone', 'notificationsOn', 'notificationTypes'
        ])
        && isValidProfile(request.resource.data);
    }

    // followId is `userId_targetId`. Here and below, `get` is authorised from the document id,
    // so that the answer is the same whether or not the document exists.
    match /follows/{followId} {
      // Invented player ids would let one user add any number of follows to a team's recipients.
      function isValidTarget(follow) {
        return follow.targetType == 'PLAYER'
          ? get(/databases/$(database)/documents/players/$(follow.targetId)).data.teamId == follow.teamId
          : follow.targetType == 'TEAM' && follow.targetId == follow.teamId;
      }

      function isValidFollow(follow) {
        return hasExactKeys(follow, ['userId', 'targetType', 'targetId', 'teamId', 'notify'])
          && isUser(follow.userId)
          && followId == follow.userId + '_' + follow.targetId
          && follow.teamId.matches('[A-Z]{3}')
          && follow.notify is bool
          && isValidTarget(follow);
      }

      allow get: if isUser(followId.split('_')[0]);
      allow list: if isUser(resource.data.userId);
      allow create, update: if isValidFollow(request.resource.data) && hasProfile();
      allow delete: if isUser(followId.split('_')[0]) && hasProfile();
    }

    match /pools/{poolId} {
      allow read: if isPoolMember(poolId);
      allow update: if isUser(resource.data.ownerId)
        && changesOnlyKeys(['name'])
        && isValidName(request.resource.data.name, 3, 40)
        && hasProfile();
    }

    // membershipId is `poolId_userId`.
    match /memberships/{membershipId} {
      allow get: if isUser(membershipId.split('_')[1]) || isPoolMember(membershipId.split('_')[0]);
      allow list: if isUser(resource.data.userId);
      allow list: if request.query.limit <= 100 && isPoolMember(resource.data.poolId);
    }

    // predictionId is `poolId_matchId_userId`.
    match /predictions/{predictionId} {
      function parsePredictionId() {
        let segments = predictionId.split('_');
        return { 'poolId': segments[0], 'matchId': segments[1], 'userId': segments[2] };
      }

      // The same condition as isMatchOpen in domain/pools/prediction.ts.
      function isMatchOpen(matchId) {
        let fixture = getMatch(matchId);
        let isAwaitingNewKickoff = fixture.status == 'POSTPONED' && !fixture.isKickoffConfirmed;
        return fixture.homeTeamId != null
          && fixture.awayTeamId != null
          && fixture.startedAt == null
          && fixture.status in ['SCHEDULED', 'POSTPONED']
          && (isAwaitingNewKickoff || request.time < fixture.kickoffUtc);
      }

      function isVisibleToMember(prediction) {
        return prediction.poolId != 'global'
          && isPoolMember(prediction.poolId)
          && getMatch(prediction.matchId).startedAt != null;
      }

      function isGoalCount(value) {
        return value is int && value >= 0 && value <= 20;
      }

      function isValidPrediction(prediction) {
        return hasExactKeys(prediction, ['userId', 'poolId', 'matchId', 'home', 'away', 'updatedAt'])
          && isUser(prediction.userId)
          && predictionId == prediction.poolId + '_' + prediction.matchId + '_' + prediction.userId
          && isGoalCount(prediction.home)
          && isGoalCount(prediction.away)
          && prediction.updatedAt == request.time;
      }

      allow get: if isUser(parsePredictionId().userId) || isVisibleToMember(parsePredictionId());
      allow list: if isUser(resource.data.userId);
      allow list: if isVisibleToMember(resource.data);
      allow create, update: if isValidPrediction(request.resource.data)
        && isPoolMember(request.resource.data.poolId)
        && isMatchOpen(request.resource.data.matchId);
      allow delete: if isUser(parsePredictionId().userId)
        && hasProfile()
        && isMatchOpen(parsePredictionId().matchId);
    }

    match /chatMessages/{messageId} {
      allow read: if isUser(resource.data.userId);
    }

    match /aiUsage/{usageId} {
      allow read: if isUser(resource.data.userId);
    }

    match /aiReports/{reportId} {
      allow read: if hasActivePremium();
    }

    match /forecasts/{forecastId} {
      allow read: if hasActivePremium();
    }
  }
}
