import type { Language } from '../language';

export interface PushText {
  versus: string;
  kickoff: string;
  goal: string;
  goalCancelled: string;
  halfTime: string;
  fullTime: string;
  summary: string;
  summaryReady: string;
  ownGoal: string;
  penalty: string;
  goallessHalf: string;
  draw: string;
  formatGoalWithoutScorer(team: string): string;
  formatCancellation(scorerOrTeam: string): string;
  formatWin(team: string): string;
  formatExtraTimeWin(team: string): string;
  formatShootoutWin(team: string, score: string): string;
  formatPoints(points: number): string;
  formatProvisionalPoints(prediction: string, points: string): string;
  formatRegulationPoints(prediction: string, points: string): string;
  formatFinalPoints(prediction: string, points: string): string;
  formatReminderTitle(fixture: string): string;
  formatReminderBody(lockTime: string): string;
}

export const PUSH_TEXTS: Record<Language, PushText> = {
  en: {
    versus: 'v',
    kickoff: 'Kickoff:',
    goal: 'Goal!',
    goalCancelled: 'Goal cancelled:',
    halfTime: 'Half-time:',
    fullTime: 'Full time:',
    summary: 'Summary:',
    summaryReady: 'Your match summary is ready to read.',
    ownGoal: 'own goal',
    penalty: 'penalty',
    goallessHalf: 'No goals in the first half.',
    draw: 'It ends level.',
    formatGoalWithoutScorer: (team) => `${team} score.`,
    formatCancellation: (scorerOrTeam) => `The goal by ${scorerOrTeam} does not count.`,
    formatWin: (team) => `${team} win.`,
    formatExtraTimeWin: (team) => `${team} win after extra time.`,
    formatShootoutWin: (team, score) => `${team} win ${score} on penalties.`,
    formatPoints: (points) => (points === 1 ? '1 point' : `${points} points`),
    formatProvisionalPoints: (prediction, points) =>
      `Your ${prediction} is worth ${points} if it ends now.`,
    formatRegulationPoints: (prediction, points) =>
      `Your ${prediction} earned ${points} on the 90-minute score.`,
    formatFinalPoints: (prediction, points) => `Your ${prediction} earned ${points}.`,
    formatReminderTitle: (fixture) => `Predict ${fixture}`,
    formatReminderBody: (lockTime) => `It locks at ${lockTime}, and you haven’t picked a score.`,
  },
  pt: {
    versus: 'x',
    kickoff: 'Começou:',
    goal: 'Gol!',
    goalCancelled: 'Gol anulado:',
    halfTime: 'Intervalo:',
    fullTime: 'Fim de jogo:',
    summary: 'Resumo:',
    summaryReady: 'O resumo do jogo já está pronto.',
    ownGoal: 'gol contra',
    penalty: 'pênalti',
    goallessHalf: 'Primeiro tempo sem gols.',
    draw: 'Terminou empatado.',
    formatGoalWithoutScorer: (team) => `Quem marcou: ${team}.`,
    formatCancellation: (scorerOrTeam) => `O gol (${scorerOrTeam}) não valeu.`,
    formatWin: (team) => `Deu ${team}.`,
    formatExtraTimeWin: (team) => `Deu ${team} na prorrogação.`,
    formatShootoutWin: (team, score) => `Deu ${team}: ${score} nos pênaltis.`,
    formatPoints: (points) => (points === 1 ? '1 ponto' : `${points} pontos`),
    formatProvisionalPoints: (prediction, points) =>
      `Seu palpite de ${prediction} vale ${points} se acabar assim.`,
    formatRegulationPoints: (prediction, points) =>
      `Seu palpite de ${prediction} rendeu ${points} pelo placar dos 90 minutos.`,
    formatFinalPoints: (prediction, points) => `Seu palpite de ${prediction} rendeu ${points}.`,
    formatReminderTitle: (fixture) => `Dê seu palpite: ${fixture}`,
    formatReminderBody: (lockTime) => `Você ainda não escolheu um placar. Prazo: ${lockTime}.`,
  },
  es: {
    versus: 'vs.',
    kickoff: 'Comenzó:',
    goal: '¡Gol!',
    goalCancelled: 'Gol anulado:',
    halfTime: 'Medio tiempo:',
    fullTime: 'Final del partido:',
    summary: 'Resumen:',
    summaryReady: 'El resumen del partido ya está listo.',
    ownGoal: 'autogol',
    penalty: 'penal',
    goallessHalf: 'Primer tiempo sin goles.',
    draw: 'Terminó en empate.',
    formatGoalWithoutScorer: (team) => `Gol de ${team}.`,
    formatCancellation: (scorerOrTeam) => `El gol de ${scorerOrTeam} no cuenta.`,
    formatWin: (team) => `Victoria de ${team}.`,
    formatExtraTimeWin: (team) => `Victoria de ${team} en tiempo extra.`,
    formatShootoutWin: (team, score) => `Victoria de ${team}: ${score} en penales.`,
    formatPoints: (points) => (points === 1 ? '1 punto' : `${points} puntos`),
    formatProvisionalPoints: (prediction, points) =>
      `Tu ${prediction} vale ${points} si termina así.`,
    formatRegulationPoints: (prediction, points) =>
      `Tu ${prediction} sumó ${points} con el marcador de los 90 minutos.`,
    formatFinalPoints: (prediction, points) => `Tu ${prediction} sumó ${points}.`,
    formatReminderTitle: (fixture) => `Pronostica ${fixture}`,
    formatReminderBody: (lockTime) => `Aún no eliges un marcador. Hora de cierre: ${lockTime}.`,
  },
};
