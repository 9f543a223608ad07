import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { createRemote } from './createRemote';

jest.mock('firebase/firestore');

beforeEach(() => jest.clearAllMocks());

const connectRemote = (firestore) => createRemote({ firestore, uid: 'marta' });

test('a network that is enabled is not enabled again', () => {
  connectRemote({}).setNetworkEnabled(true);
  expect(enableNetwork).not.toHaveBeenCalled();
});

test('a network that an earlier session disabled is enabled once', () => {
  const firestore = {};
  connectRemote(firestore).setNetworkEnabled(false);

  const remote = connectRemote(firestore);
  remote.setNetworkEnabled(true);
  remote.setNetworkEnabled(true);

  expect(disableNetwork).toHaveBeenCalledTimes(1);
  expect(enableNetwork).toHaveBeenCalledTimes(1);
});
