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

    // By id only: a list would hand out the whole membership, blocks or not.
    match /profiles/{uid} {
      allow get: if isMember();
    }

    match /profiles/{uid}/private/account {
      allow get: if isSelf(uid);
    }

    match /devices/{deviceId} {
      allow read: if isSelf(resource.data.uid);
    }

    match /connections/{pair} {
      allow read: if isMember() && request.auth.uid in resource.data.memberIds;
    }

    match /profiles/{uid}/friends/{friendId} {
      allow read: if isSelf(uid);
    }

    // A missing block is refused like someone else's, so asking for one by its id tells nothing.
    match /blocks/{blockId} {
      allow read: if isSelf(resource.data.blockerId);
    }

    match /profiles/{uid}/private/notifications {
      allow get: if isSelf(uid);
      allow create, update: if isSelf(uid)
        && request.resource.data.keys().hasOnly(['message', 'call', 'connection', 'futurelock', 'ludo'])
        && request.resource.data.values().hasOnly([true, false]);
    }

    function isAddressee() {
      return isMember() && request.auth.uid in resource.data.to;
    }

    // One query across all conversations reads each of these. No write rule has such a wildcard.
    match /{path=**}/messages/{messageId} {
      allow read: if isAddressee();
    }
    match /{path=**}/receipts/{uid} {
      allow read: if isAddressee();
    }
    match /{path=**}/chatSettings/{uid} {
      allow read: if isAddressee();
    }

    match /conversations/{conversationId} {
      allow read: if isMember() && request.auth.uid in resource.data.memberIds;

      function conversation() {
        return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
      }

      // A direct conversation has the id of its connection.
      function mayPostIn(chat) {
        return request.auth.uid in chat.memberIds
          && (chat.type == 'group'
            || get(/databases/$(database)/documents/connections/$(conversationId)).data.status == 'accepted');
      }

      match /messages/{messageId} {
        function hasFields(data, fields) {
          return data.keys().hasOnly(fields.concat(
            ['kind', 'conversationId', 'senderId', 'to', 'sentAt', 'updatedAt', 'deletedForAll']));
        }

        function hasContent(data, fields) {
          return hasFields(data, fields.concat(['text', 'replyTo', 'replyToStatus', 'isForwarded']));
        }

        function isSentNow(data) {
          return isSelf(data.senderId)
            && data.conversationId == conversationId
            && data.sentAt == request.time
            && data.updatedAt == request.time
            && data.deletedForAll == false;
        }

        function goesTo(data, uids) {
          return data.to.size() == uids.size() && data.to.toSet() == uids;
        }

        function isId(value) {
          return value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,199}');
        }

        function isCount(value, most) {
          return value is int && value >= 0 && value <= most;
        }

        function isWords(text, maxCharacters) {
          return isText(text, maxCharacters) && text.trim() != '';
        }

        function hasValidLabels(data) {
          return data.get('isForwarded', true) == true
            && (!('replyTo' in data)
              || (data.replyTo.size() == 2 && isId(data.replyTo.id) && isId(data.replyTo.senderId)))
            && (!('replyToStatus' in data)
              || (data.replyToStatus.size() == 2
                && isId(data.replyToStatus.id)
                && data.replyToStatus.kind in ['text', 'photo', 'video']));
        }

        function isFile(data, fields) {
          return hasContent(data, fields.concat(['mediaKey', 'albumId']))
            && isOwnMediaKey(data.mediaKey)
            && isText(data.text, 5000)
            && (!('albumId' in data) || isId(data.albumId));
        }

        function isPicture(data, fields) {
          return isFile(data, fields.concat(['width', 'height', 'placeholder']))
            && isCount(data.width - 1, 16383)
            && isCount(data.height - 1, 16383)
            && (data.placeholder == null || data.placeholder.matches('[!-~]{6,64}'));
        }

        function isOption(options, index) {
          return options.size() <= index || isText(options[index], 100);
        }

        // Rules have no loops.
        function areOptions(options) {
          return options is list && options.size() >= 2 && options.size() <= 12
            && isOption(options, 0) && isOption(options, 1) && isOption(options, 2)
            && isOption(options, 3) && isOption(options, 4) && isOption(options, 5)
            && isOption(options, 6) && isOption(options, 7) && isOption(options, 8)
            && isOption(options, 9) && isOption(options, 10) && isOption(options, 11);
        }

        function isContent(data, chat) {
          return (data.kind == 'text' && hasContent(data, []) && isWords(data.text, 5000))
            || (data.kind == 'photo' && isPicture(data, []))
            || (data.kind == 'video' && isPicture(data, ['durationSec']) && isCount(data.durationSec, 180))
            || (data.kind == 'voice'
              && isFile(data, ['durationSec', 'waveform'])
              && isCount(data.durationSec, 900)
              && data.waveform.matches('[0-9a-f]{0,64}'))
            || (data.kind == 'poll'
              && chat.type == 'group'
              && hasContent(data, ['options', 'allowsSeveral'])
              && isWords(data.text, 200)
              && data.allowsSeveral is bool
              && areOptions(data.options));
        }

        function isMessage(data) {
          let chat = conversation();
          return messageId.matches(request.auth.uid + '_[0-9a-f]{16}')
            && mayPostIn(chat)
            && goesTo(data, chat.memberIds.toSet())
            && hasValidLabels(data)
            && isContent(data, chat);
        }

        function isReaction(data, target) {
          return hasFields(data, ['targetId', 'emoji'])
            && !(target.kind in ['call', 'group', 'deleted'])
            && (data.emoji == null || isWords(data.emoji, 1));
        }

        function isVote(data, poll) {
          return hasFields(data, ['targetId', 'choices'])
            && data.choices.hasOnly([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11][0:poll.options.size()])
            && data.choices.size() == data.choices.toSet().size()
            && (poll.allowsSeveral || data.choices.size() <= 1);
        }

        function isResponse(data, target) {
          let chat = conversation();
          return mayPostIn(chat)
            && goesTo(data, target.to.toSet().intersection(chat.memberIds.toSet()))
            && (data.kind == 'reaction' ? isReaction(data, target) : data.kind == 'vote' && isVote(data, target));
        }

        function isAnnotation(data) {
          let target = get(/databases/$(database)/documents/conversations/$(conversationId)/messages/$(data.targetId)).data;
          return messageId == request.auth.uid + '_' + data.kind + '_' + data.targetId
            && request.auth.uid in target.to
            && !('targetId' in target)
            && (data.kind == 'hide'
              ? hasFields(data, ['targetId']) && data.to == [request.auth.uid]
              : isResponse(data, target));
        }

        function isEdit(data) {
          return changesOnly(['text', 'isEdited', 'updatedAt'])
            && request.time < data.sentAt + duration.value(15, 'm')
            && data.isEdited == true
            && !('isForwarded' in data)
            && (data.kind == 'text' ? isWords(data.text, 5000) : data.kind in ['photo', 'video'] && isText(data.text, 5000))
            && mayPostIn(conversation());
        }

        function isDeletion(data) {
          let change = data.diff(resource.data);
          return resource.data.kind in ['text', 'photo', 'video', 'voice', 'poll']
            && hasFields(data, [])
            && change.unchangedKeys().hasAll(['conversationId', 'senderId', 'to', 'sentAt'])
            && data.deletedForAll == true
            && request.time < data.sentAt + duration.value(1, 'h');
        }

        function isRevision(data) {
          return isSelf(resource.data.senderId)
            && data.updatedAt == request.time
            && (data.kind == 'deleted' ? isDeletion(data) : isEdit(data));
        }

        allow create: if isSentNow(request.resource.data)
          && ('targetId' in request.resource.data ? isAnnotation(request.resource.data) : isMessage(request.resource.data));
        allow update: if 'targetId' in resource.data
          ? isSentNow(request.resource.data) && isAnnotation(request.resource.data)
          : isRevision(request.resource.data);
      }

      match /receipts/{uid} {
        function movesForward(data, mark, time) {
          return data[mark] == resource.data[mark]
            ? data[time] == resource.data[time]
            : data[mark] > resource.data[mark] && data[mark] <= request.time && data[time] == request.time;
        }

        function isReceipt(data) {
          return changesOnly(['deliveredUpTo', 'deliveredAt', 'readUpTo', 'readAt', 'messageId', 'updatedAt'])
            && movesForward(data, 'deliveredUpTo', 'deliveredAt')
            && movesForward(data, 'readUpTo', 'readAt')
            && data.readUpTo <= data.deliveredUpTo
            && data.messageId is string && data.messageId.size() <= 200
            && data.updatedAt == request.time;
        }

        allow update: if isSelf(uid) && isReceipt(request.resource.data);
      }

      // One who has left a group can still archive it, so membership is not asked for.
      match /chatSettings/{uid} {
        function areSettings(data) {
          return data.keys().hasOnly(['to', 'updatedAt', 'mutedUntil', 'isPinned', 'isArchived'])
            && data.to == [uid]
            && data.updatedAt == request.time
            && data.get('mutedUntil', request.time) is timestamp
            && data.get('isPinned', false) is bool
            && data.get('isArchived', false) is bool;
        }

        allow create, update: if isSelf(uid) && areSettings(request.resource.data);
      }

      match /typing/{uid} {
        allow read: if isMember() && request.auth.uid in conversation().memberIds;
        allow create, update: if isSelf(uid)
          && request.resource.data == { 'typedAt': request.time }
          && mayPostIn(conversation());
      }
    }

    match /callLogs/{callId} {
      allow read: if isMember() && request.auth.uid in resource.data.memberIds;

      match /signals/{signalId} {
        function callRecord() {
          return get(/databases/$(database)/documents/callLogs/$(callId)).data;
        }

        // The ids are few and fixed, which bounds what a call can store.
        function isSignal(signal) {
          return (signal.kind == 'transport'
              && signalId.matches(request.auth.uid + '_[0-9]{1,2}')
              && signal.keys().hasOnly(['authorId', 'kind', 'number', 'payload'])
              && signal.number is int
              && signal.payload is string && signal.payload.toUtf8().size() <= 30000)
            || (signal.kind == 'presence'
              && signalId == request.auth.uid + '_presence'
              && signal.keys().hasOnly(['authorId', 'kind', 'isMuted', 'isCameraOn'])
              && signal.isMuted is bool && signal.isCameraOn is bool)
            || (signal.kind == 'pulse'
              && signalId == request.auth.uid + '_pulse'
              && signal.keys().hasOnly(['authorId', 'kind', 'at'])
              && signal.at == request.time);
        }

        allow read: if isMember() && request.auth.uid in callRecord().memberIds;

        // The callee's device is named only by its answer, so nothing of it can leak while it rings.
        allow create, update: if isSelf(request.resource.data.authorId)
          && request.auth.token.deviceId in callRecord().deviceIds
          && callRecord().state != 'ended'
          && isSignal(request.resource.data);
      }
    }

    // The owner posts and deletes through the server, so no client sets a time.
    match /statuses/{statusId} {
      function isOpenToViewer(status) {
        return request.time < status.expiresAt && isConnectedTo(status.ownerId);
      }

      function storedStatus() {
        return get(/databases/$(database)/documents/statuses/$(statusId)).data;
      }

      allow read: if isSelf(resource.data.ownerId);
      allow get: if isMember() && isOpenToViewer(resource.data);

      match /views/{viewerId} {
        allow read: if isSelf(storedStatus().ownerId);
        allow create: if isSelf(viewerId)
          && request.resource.data == { 'statusId': statusId, 'viewerId': viewerId, 'viewedAt': request.time }
          && isOpenToViewer(storedStatus());
      }
    }

    match /{path=**}/views/{viewerId} {
      allow read: if isSelf(resource.data.viewerId);
    }

    // The content is in futureLockSeals, which has no rule.
    match /futureLocks/{lockId} {
      allow read: if isSelf(resource.data.senderId);
    }

    // The recipient's copy, which a block takes away unseen by the sender.
    match /profiles/{uid}/receivedLocks/{lockId} {
      allow read: if isSelf(uid);
    }

    // The dice's seed is in ludoSeeds, which has no rule, until the game ends.
    match /ludoGames/{gameId} {
      allow read: if isMember() && request.auth.uid in resource.data.playerIds;

      match /logPages/{page} {
        allow read: if isMember()
          && request.auth.uid in get(/databases/$(database)/documents/ludoGames/$(gameId)).data.playerIds;
      }
    }
  }
}
