import { generateModelText } from '../../../functions/src/assistant/generateModelText';
import { createConfiguredModel } from '../../../functions/src/assistant/model/createConfiguredModel';
import { modelSettingsSchema } from '../../../functions/src/assistant/model/modelSettings';

const variables = { ASSISTANT_BASE_URL: 'https://model.example/v1', ASSISTANT_MODEL: 'model-1' };

it('makes the assistant unavailable without a base URL', async () => {
  const request = { instructions: '', facts: [], messages: [], language: 'en' };
  const model = createConfiguredModel(() => modelSettingsSchema.parse({ ASSISTANT_BASE_URL: '' }));

  await expect(generateModelText(model, request)).rejects.toMatchObject({
    code: 'ASSISTANT_UNAVAILABLE',
  });
});

it('reads the API key "none" as no key', () => {
  expect(
    modelSettingsSchema.parse({ ...variables, ASSISTANT_API_KEY: 'none' }).apiKey,
  ).toBeUndefined();
});

it.each([
  ['ASSISTANT_MODEL', ''],
  ['ASSISTANT_BASE_URL', 'http://model.example/v1'],
  ['ASSISTANT_TOOLS_ENABLED', 'sometimes'],
])('names %s when its value is %j', (name, value) => {
  expect(() => modelSettingsSchema.parse({ ...variables, [name]: value })).toThrow(name);
});
