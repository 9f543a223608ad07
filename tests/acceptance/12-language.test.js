import { i18n } from '../../src/i18n';
import { launchSignedIn, server } from '../support/app/launchApp';

const listMessages = (tree) =>
  Object.values(tree).flatMap((value) => (typeof value === 'string' ? value : listMessages(value)));

const spanishMessages = new Set(listMessages(i18n.translations.es));
const englishOnlyMessages = new Set(
  listMessages(i18n.translations.en).filter((message) => !spanishMessages.has(message)),
);

/** Returns the English texts and labels of every mounted screen, hidden ones included. */
function listEnglishTexts(app) {
  const hostElements = app.UNSAFE_root.findAll((element) => typeof element.type === 'string');
  const texts = hostElements.flatMap(({ props }) => [
    props.children,
    props.accessibilityLabel,
    props.placeholder,
  ]);
  return texts.filter((text) => englishOnlyMessages.has(text));
}

test('switching to Spanish changes every open screen without a restart', async () => {
  const app = await launchSignedIn(await server.createMember());
  await app.openTab('Tasks');
  await app.pressText('Inbox');
  await app.openTab('More');
  await app.pressText('Settings');
  expect(listEnglishTexts(app)).toEqual(
    expect.arrayContaining(['Home', 'Projects', 'To do', 'Language']),
  );

  await app.pressText('Language');
  await app.pressText('Español');

  expect(await app.findByText('Ajustes')).toBeTruthy();
  expect(listEnglishTexts(app)).toEqual([]);
});
