rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    match /{collectionId}/{documentId} {
      allow read: if collectionId in ['teams', 'players', 'matches', 'events', 'standings', 'matchDetails', 'feedStatus'];
    }
  }
}
