import { createKeywordFinder } from './phrases';

const TOPIC_KEYWORDS = {
  forecast: [
    'predict, prediction, forecast, odds, chance, probability, favourite, favorite, likely',
    'will win, gonna win, going to win, who wins, will beat, suggest, suggestion, tip',
    'palpite, previsão, probabilidade, favorito, favorita, vai ganhar, vai vencer, vai passar',
    'quem ganha, quem vence, quem leva, quem passa, vai ser campeão, sugere, sugestão',
    'pronóstico, predicción, probabilidad, posibilidades, quién gana, quién pasa, ganará',
    'va a ganar, ganamos, será campeón, sugieres, puede ganar, pode ganhar',
    'who will be, quem vai ser, quem será, quién será, quién va a ser',
  ],
  title: [
    'win it all, win the cup, win the world cup, win the tournament, title, champion, trophy',
    'won the cup, won the world cup, won the tournament, coming home, all the way, lift',
    'tetra, penta, bicampeão, bicampeã, bicampeón, levantar la copa, levar a copa',
    'título, campeão, campeã, hexa, taça, ganhar a copa, ganha a copa, ganhou a copa',
    'campeón, campeona, gana el mundial, ganar el mundial, ganará el mundial, ganó el mundial',
  ],
  pools: [
    'pool, leaderboard, my points, my rank, my league, bolão, bolões, meus pontos, minha posição',
    'quiniela, prode, polla, penca, mis puntos, mi posición, ranking global',
  ],
  squad: [
    'squad, roster, called up, keepers, goalkeepers, defenders, midfielders, strikers, forwards',
    'elenco, convocado, convocação, goleiros, zagueiros, laterais, meias, atacantes, camisa',
    'plantel, plantilla, arqueros, porteros, defensas, mediocampistas, delanteros, wears, camiseta',
  ],
  standings: [
    'group, table, standings, points, qualify, qualified, go through, advance',
    'grupo, tabela, classificação, pontos, classificou, classificar, passou de fase',
    'tabla, posiciones, puntos, clasificó',
  ],
  thirdPlacedTeams: ['third placed, best third, thirds, terceiros, terceros'],
  schedule: [
    'when, what time, next, schedule, fixtures, kickoff, kick off, upcoming',
    'quando, horas, horário, próximo, próxima, que dia, cuándo, hora, calendario',
    'where, stadium, onde, dónde, estádio',
  ],
  matchDetail: [
    'game, match, score, scored, why, happened, lineup, line up, xi, started, formation, tactic',
    'tactical, tactically, sent off, referee, subs, more, analyse, analyze, analysis',
    'jogo, partida, placar, gol, marcou, por que, escalação, esquema, tática, expulso, analise',
    'partido, marcador, anotó, alineación, formación, táctica, tácticamente, árbitro, analiza',
  ],
  total: ['how many, in total, average, quantos, quantas, média, cuántos, cuántas, promedio'],
  live: ['live, right now, playing now, ao vivo, agora, rolando, en vivo, ahora, ahorita'],
  today: ['today, tonight, hoje, hj, hoy, esta noche'],
  tomorrow: ['tomorrow, tmrw, amanhã, mañana'],
  yesterday: ['yesterday, last night, ontem, ayer, anoche'],
  firstMatch: [
    'opening, opener, first game, first match, debut, abertura, estreia, estreou, primeiro jogo',
    'inaugural, inauguración, debuta, debutó, primer partido',
    'first group, matchday 1, primeira rodada, primeira partida, primera fecha, fecha 1, jornada 1',
  ],
  secondMatch: [
    'second game, second match, second group, 2nd game, matchday 2, segundo jogo, segunda rodada',
    'segunda partida, segundo partido, segunda fecha, segunda jornada, fecha 2, jornada 2',
  ],
  thirdMatch: [
    'third game, third match, third group, last group, matchday 3, terceiro jogo, terceira rodada',
    'última rodada, tercer partido, tercera fecha, última fecha, última jornada, fecha 3, jornada 3',
  ],
  highest: [
    'most, top, best, leading, leader, highest, biggest, fastest, quickest, oldest, golden boot',
    'worst defence, worst defense, mais, maior, melhor, melhores, artilheiro, artilharia',
    'chuteira de ouro, pior defesa, más, mayor, mejor, mejores, máximo, goleador, goleadores',
    'bota de oro, peor defensa',
  ],
  lowest: [
    'fewest, least, lowest, youngest, best defence, best defense, worst attack',
    'menos, menor, mais jovem, mais novo, melhor defesa, melhor zaga, pior ataque',
    'más joven, mejor defensa, peor ataque',
  ],
  teams: [
    'team, side, country, nation, time que, qual time, seleção, seleções, equipo, selección, país',
  ],
  opponent: ['against, vs, v, versus, beat, play, contra, ante, x, enfrenta, enfrentam, enfrentan'],
  /** Words that refer to the subject of an earlier question. */
  reference: [
    'they, them, their, he, him, his, that one, that game, that match, this game, this match',
    'ele, eles, dele, deles, nesse, desse, esse, neste, deste, ellos, su, sus, ese, este partido',
  ],
};

export type Topic = keyof typeof TOPIC_KEYWORDS;

export const findTopics = createKeywordFinder(TOPIC_KEYWORDS);
