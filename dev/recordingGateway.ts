import type { NoticeDetails, PushGateway } from '../backend/src/services/notices/pushGateway';

export interface RecordingGateway extends PushGateway {
  registered: string[];
  sent: ({ userId: string; title: string; body: string } & Partial<NoticeDetails>)[];
}

/** Notes each call, and passes it on. */
export function recordingGateway(real: PushGateway): RecordingGateway {
  const registered: RecordingGateway['registered'] = [];
  const sent: RecordingGateway['sent'] = [];
  return {
    registered,
    sent,
    register(deviceToken, userId) {
      registered.push(deviceToken);
      return real.register(deviceToken, userId);
    },
    send(userId, title, body, details) {
      sent.push({ userId, title, body, ...details });
      return real.send(userId, title, body, details);
    },
  };
}
