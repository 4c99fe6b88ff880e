import type { Language } from '../../../domain/language';
import { FACT_LABELS } from '../../../functions/src/assistant/facts/factLabels';
import type { FactSection } from '../../../functions/src/assistant/facts/factSection';
import { STATISTIC_LABELS } from '../../../functions/src/assistant/facts/statisticLabels';
import { createKeywordFinder } from '../../../functions/src/assistant/question/phrases';
import { findStatistics } from '../../../functions/src/assistant/question/statisticKeywords';

const MAX_SECTION_COUNT = 2;
const MAX_FACT_COUNT = 5;
const PROFILE_KINDS: FactSection['kind'][] = ['match', 'team', 'player', 'squad'];

const findLabelKeys = createKeywordFinder({
  nextMatch: ['when, what time, next, quando, horas, próximo, cuándo, hora'],
  kickoff: ['when, what time, quando, horas, cuándo, hora'],
  venue: ['where, stadium, onde, estádio, dónde'],
  coach: ['coach, manager, manages, técnico, treinador, entrenador, dt'],
  worldRanking: ['ranking, ranked'],
  formations: ['formation, tactic, esquema, formação, tática, formación, táctica'],
  starters: ['lineup, line up, xi, started, captain, escalação, titulares, alineación'],
  substitutions: ['sub, substitution, substituições, entrou, cambio'],
  shootout: ['shootout, shoot out, penalties, pênalti, penales'],
  referee: ['ref, reffed, referee, árbitro, apitou, juiz'],
  attendance: ['crowd, attendance, público, gente'],
  scorers: ['scorer, artilheiro, goleador'],
  club: ['club, clube, play for, onde joga, dónde juega'],
  birthDate: ['old, age, born, idade, anos, edad'],
  GK: ['keeper, goalkeeper, goleiro, portero, arquero'],
  DF: ['defender, zagueiro, defensas'],
  MF: ['midfielder, meia, mediocampista'],
  FW: ['forward, striker, atacante, delantero'],
});

const findRequestedKinds = createKeywordFinder({ team: ['form, chegam, llegan'] });

function listRequestedLabels(question: string, language: Language): string[] {
  return [
    ...findLabelKeys(question).map((key) => FACT_LABELS[key][language]),
    ...findStatistics(question).map((statistic) => STATISTIC_LABELS[statistic][language]),
  ];
}

/** Narrows each profile to the facts with one of `labels`. Lists stay whole. */
function filterSections(sections: FactSection[], labels: string[]): FactSection[] {
  return sections.flatMap((section) => {
    if (!PROFILE_KINDS.includes(section.kind)) return section;
    const facts = section.facts.filter((fact) => labels.includes(fact.label.replace(/,.*/, '')));
    return facts.length > 0 ? { ...section, facts } : [];
  });
}

/** Omits kickoff times, which are in UTC for a report. */
export function selectReportFacts(sections: FactSection[]): FactSection[] {
  return sections.map((section) =>
    truncateSection({
      ...section,
      facts: section.facts.filter(({ value }) => !/\d\d:\d\d/.test(value)),
    }),
  );
}

function truncateSection(section: FactSection, keptLabels: string[] = []): FactSection {
  const facts = section.facts.filter(
    ({ label }, index) => index < MAX_FACT_COUNT || keptLabels.includes(label),
  );
  return { ...section, facts };
}

/** Picks, by keyword, the few facts of a context that are closest to `question`. */
export function selectAnswerFacts(
  sections: FactSection[],
  question: string,
  language: Language,
): FactSection[] {
  const focusSections = sections.slice(
    0,
    sections.findIndex(({ kind }) => kind === 'overview'),
  );
  const requestedSections = filterSections(focusSections, listRequestedLabels(question, language));
  const hasRequestedFact = requestedSections.some(({ kind }) => PROFILE_KINDS.includes(kind));
  const candidates = hasRequestedFact ? requestedSections : focusSections;
  const teamNames = focusSections.filter(({ kind }) => kind === 'team').map(({ title }) => title);
  const [requestedKind] = findRequestedKinds(question);
  const leadingKind = (candidates.find(({ kind }) => kind === requestedKind) ?? candidates[0])
    ?.kind;
  const isSingleList = leadingKind === 'ranking' || leadingKind === 'pool';
  return candidates
    .filter(({ kind }) => kind === leadingKind)
    .slice(0, isSingleList ? 1 : MAX_SECTION_COUNT)
    .map((section) =>
      section.kind === 'fixtures' ? section : truncateSection(section, teamNames),
    );
}
