import { userSchema } from '../../domain/accounts/user';
import { chatMessageSchema } from '../../domain/assistant/chatMessage';
import { followSchema } from '../../domain/follows/follow';
import { membershipSchema } from '../../domain/pools/membership';
import { poolSchema } from '../../domain/pools/pool';
import { predictionSchema } from '../../domain/pools/prediction';
import storedDocuments from '../fixtures/documentsVersion1.json';

it.each([
  ['chatMessages', chatMessageSchema],
  ['follows', followSchema],
  ['memberships', membershipSchema],
  ['pools', poolSchema],
  ['predictions', predictionSchema],
  ['users', userSchema],
])('parses a %s document of format version 1', (collectionName, schema) => {
  const document = storedDocuments[collectionName];

  expect(schema.parse(document)).toMatchObject(document);
});
