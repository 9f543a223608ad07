import { listenToQuery } from '../../services/access/listenToQuery';
import { compareByField } from '../../utils/sortedArrays';
import { selectProfile } from '../session/selectors';
import { orgListFailed, orgListReceived } from './accessSlice';

const collator = new Intl.Collator();

export const getMemberName = ({ displayName, email }) => displayName ?? email;

const compareByName = (first, second) =>
  collator.compare(getMemberName(first), getMemberName(second));

/** Every member may read `directory`. The other lists are for admins. */
const getListDefinitions = (orgId) => ({
  directory: {
    path: `orgs/${orgId}/members`,
    filters: [['status', '==', 'active']],
    compare: compareByName,
  },
  members: { path: `orgs/${orgId}/members`, filters: [], compare: compareByName },
  invitations: {
    path: 'invitations',
    filters: [['orgId', '==', orgId]],
    compare: compareByField('email'),
  },
  requests: {
    path: 'accessRequests',
    filters: [
      ['orgId', '==', orgId],
      ['status', '==', 'pending'],
    ],
    compare: compareByField('createdAt'),
  },
});

/** Keeps the list `listName` current in the store, and returns the unsubscribe function. */
export const watchOrgList =
  (listName) =>
  (dispatch, getState, { firestore }) => {
    const definition = getListDefinitions(selectProfile(getState()).orgId)[listName];
    return listenToQuery(
      firestore,
      definition,
      (items) => dispatch(orgListReceived({ listName, items: items.sort(definition.compare) })),
      () => dispatch(orgListFailed(listName)),
    );
  };
