import snapshot from '../../../data/snapshots/final.json';
import { recognizeEntities } from '../../../functions/src/assistant/question/recognizeEntities';

function recognizeIds(text, language) {
  const { teams, players } = recognizeEntities(text, snapshot, language);
  return [...teams, ...players].map(({ id }) => id);
}

it.each([
  ['en', 'Ivory Coast v Holland', ['CIV', 'NED']],
  ['pt', 'alemanha x coreia do sul', ['GER', 'KOR']],
  ['es', '¿Cómo le fue a EE. UU. contra Bélgica?', ['USA', 'BEL']],
  ['en', 'How did Alemania do?', ['GER']],
  ['en', 'CAN v MAR', ['CAN', 'MAR']],
  ['en', 'Argentina’s defence', ['ARG']],
  ['en', 'Is Ancelotti to blame?', ['BRA']],
  ['en', 'mbape or halland', ['FRA-10', 'NOR-09']],
  ['en', 'van dijk and odegaard', ['NED-04', 'NOR-10']],
  ['en', 'Jordan Pickford', ['ENG-01']],
  ['pt', 'gols do Vini Jr', ['BRA-07']],
  ['pt', 'o Irã e Gana', ['IRN', 'GHA']],
  ['es', '¿Jugó Son?', ['KOR-07']],
])('recognizes the %s text %j', (language, text, expectedIds) => {
  expect(recognizeIds(text, language)).toEqual(expectedIds);
});

it.each([
  ['en', 'Can a young team just park the bus soon?'],
  ['pt', 'Quem irá ganhar um dos jogos nos próximos dias?'],
  ['es', '¿Quién gana y cuáles son los que usa?'],
  ['es', 'POR QUÉ PERDIMOS'],
])('finds no name among the everyday %s words %j', (language, text) => {
  expect(recognizeIds(text, language)).toEqual([]);
});

it("prefers a named team's player among namesakes", () => {
  expect(recognizeIds('Emiliano Martínez of Uruguay', 'en')).toEqual(['URU', 'URU-15']);
});
