import type { Unsubscribe } from '../lib/api/subscriptions';
import { subscribeToChangedDocuments, subscribeToFeedStatus } from '../lib/api/tournament';
import type { AppThunk } from './createStore';
import { clearMatchContent } from './matchContent';
import { recordSyncStart, recordSyncStop, recordSyncSuccess, setHasSyncFailed } from './sync';
import type { SyncedCollection, SyncedDocument } from './syncedCollection';
import {
  matchCollection,
  playerCollection,
  standingCollection,
  teamCollection,
} from './tournament';

function syncCollection<Document extends SyncedDocument>(
  { name, schema, applyChanges }: SyncedCollection<Document>,
  datasetId: string,
): AppThunk<Unsubscribe> {
  return (dispatch, getState, { firebase }) => {
    const cachedState = getState()[name];
    const cursor = cachedState.datasetId === datasetId ? cachedState.cursor : 0;
    return subscribeToChangedDocuments(
      firebase,
      { collectionName: name, schema, cursor },
      {
        onData(documents) {
          dispatch(applyChanges({ datasetId, documents }));
          dispatch(recordSyncSuccess(Date.now()));
        },
        onError: () => dispatch(setHasSyncFailed(true)),
      },
    );
  };
}

/** Listens for tournament changes until the returned function is called. */
export function startTournamentSync(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { firebase }) => {
    let syncedDatasetId: string | null = null;
    let collectionSubscriptions: Unsubscribe[] = [];

    function unsubscribeFromCollections(): void {
      for (const unsubscribe of collectionSubscriptions) unsubscribe();
    }

    function syncDataset(datasetId: string): void {
      unsubscribeFromCollections();
      syncedDatasetId = datasetId;
      const cachedDatasetId = getState().matches.datasetId;
      if (cachedDatasetId !== null && cachedDatasetId !== datasetId) dispatch(clearMatchContent());
      collectionSubscriptions = [
        dispatch(syncCollection(matchCollection, datasetId)),
        dispatch(syncCollection(teamCollection, datasetId)),
        dispatch(syncCollection(standingCollection, datasetId)),
        dispatch(syncCollection(playerCollection, datasetId)),
      ];
    }

    dispatch(recordSyncStart(Date.now()));
    const unsubscribeFromFeedStatus = subscribeToFeedStatus(firebase, {
      onData({ datasetId, hasRefreshFailed }) {
        dispatch(recordSyncSuccess(Date.now()));
        dispatch(setHasSyncFailed(hasRefreshFailed));
        if (datasetId !== syncedDatasetId) syncDataset(datasetId);
      },
      onError: () => dispatch(setHasSyncFailed(true)),
    });

    return () => {
      unsubscribeFromFeedStatus();
      unsubscribeFromCollections();
      dispatch(recordSyncStop(Date.now()));
    };
  };
}
