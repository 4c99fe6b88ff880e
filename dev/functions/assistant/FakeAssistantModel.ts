import { setTimeout as sleep } from 'node:timers/promises';

import type { AssistantModel, ModelRequest } from '../../../functions/src/assistant/AssistantModel';
import type { FactSection } from '../../../functions/src/assistant/facts/factSection';
import { selectAnswerFacts, selectReportFacts } from './selectAnswerFacts';

const WORD_DELAY_MS = 20;
const MAX_BOLD_VALUE_LENGTH = 16;

const NOTICES = {
  en: 'Retrieved facts, not written by an AI model.',
  pt: 'Dados consultados, sem um modelo de IA.',
  es: 'Datos consultados, sin un modelo de IA.',
};

const NO_FACTS_MESSAGES = {
  en: 'No AI model is connected, so I can only look things up. Ask about a **team**, a **player** or a **match**.',
  pt: 'Nenhum modelo de IA está conectado, então só consulto dados. Pergunte sobre uma **seleção**, um **jogador** ou um **jogo**.',
  es: 'No hay un modelo de IA conectado, así que solo consulto datos. Pregunta por una **selección**, un **jugador** o un **partido**.',
};

function formatFactList({ facts }: FactSection): string {
  const lines = facts.map(({ label, value }) => {
    const marker = /^\d+\. /.test(label) ? '' : '- ';
    const isLabelBold = marker !== '' && value.length > MAX_BOLD_VALUE_LENGTH;
    return isLabelBold ? `- **${label}:** ${value}` : `${marker}${label}: **${value}**`;
  });
  return lines.join('\n').replaceAll('"', '');
}

function formatAnswer({ facts, messages, language }: ModelRequest): string {
  const sections = selectAnswerFacts(facts, messages.at(-1)?.text ?? '', language);
  if (sections.length === 0) return NO_FACTS_MESSAGES[language];
  const blocks = sections.map((section) => `**${section.title}**\n${formatFactList(section)}`);
  return [...blocks, NOTICES[language]].join('\n\n');
}

function formatReport({ facts, language }: ModelRequest): string {
  const blocks = selectReportFacts(facts).map(
    (section) => `## ${section.title}\n${formatFactList(section)}`,
  );
  return [...blocks, NOTICES[language]].join('\n\n');
}

/** Lists the retrieved facts instead of calling a model, and says so. */
export class FakeAssistantModel implements AssistantModel {
  async *streamText(request: ModelRequest, signal: AbortSignal): AsyncIterable<string> {
    // Only a question has tools. Nobody watches a report being written, so it has no delay.
    if (!request.tools) {
      yield formatReport(request);
      return;
    }
    for (const word of formatAnswer(request).split(/(?<= )/)) {
      await sleep(WORD_DELAY_MS, undefined, { signal });
      yield word;
    }
  }
}
