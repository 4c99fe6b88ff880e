import { json } from 'node:stream/consumers';

import { connectFunctionsEmulator } from 'firebase/functions';

import { createChatMessages } from '../../functions/src/assistant/chatHistory';
import { startHttpServer } from './httpServer';

/** A loopback server that answers the assistant's callables in the Cloud Functions wire format. */
export class FakeAssistantServer {
  questions = [];
  dailyLimit = 10;
  isQuotaStalled = false;
  grounding = { cards: [], source: 'TOURNAMENT', usesForecast: false };
  /** Replace it to make `askAssistant` fail or stall. */
  handleQuestion = this.answerQuestion;

  async handleRequest(request, response) {
    const { data } = await json(request);
    if (request.url.endsWith('/askAssistant')) {
      this.questions.push(data);
      this.handleQuestion(data, response);
    } else if (request.url.endsWith('/getAssistantQuota')) {
      if (!this.isQuotaStalled) response.end(JSON.stringify({ result: this.getQuota() }));
    } else {
      response.writeHead(404).end();
    }
  }

  getQuota() {
    return { remainingQuestionCount: this.dailyLimit - this.questions.length };
  }

  writeEvent(response, event) {
    response.write(`data: ${JSON.stringify(event)}\n\n`);
  }

  answerQuestion(request, response) {
    const answer = { text: 'Spain won.', grounding: this.grounding };
    const messages = createChatMessages(null, request, answer);
    this.writeEvent(response, { message: answer.text });
    this.writeEvent(response, { result: { messages, ...this.getQuota() } });
    response.end();
  }

  connectClient(firebase) {
    const { hostname, port } = new URL(this.httpServer.baseUrl);
    connectFunctionsEmulator(firebase.functions, hostname, Number(port));
    return firebase;
  }

  async start() {
    this.httpServer = await startHttpServer((request, response) =>
      this.handleRequest(request, response),
    );
  }

  stop() {
    this.httpServer.close();
  }
}
