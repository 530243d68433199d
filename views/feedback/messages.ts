import {createMessages} from '../../i18n/createMessages';

export const messages = createMessages('feedback', {
  title: 'Feedback',
  send: 'Send',
  category: 'Category',
  message: 'Message',
  counter: '{count, number} / {maxCount, number}',
  tooShort: 'Write at least {count, number} characters.',
  tooLong:
    'Too long by {count, plural, one {# character} other {# characters}}.',
  notStorable:
    'Part of this text can’t be sent. Try retyping anything you pasted.',
  diagnostics: 'Diagnostics',
  includeDiagnostics: 'Include diagnostics',
  diagnosticsDescription: 'Never your photos or location',
  offline: 'You’re offline. Your message will be sent when you reconnect.',
  unavailable:
    'This version of Sixprime can’t send feedback. Messages stay queued on this phone.',
  submitted: 'Thank you. You can follow your message below.',
  saveFailed: 'Couldn’t save your message. Free up some space and try again.',
  history: 'Your messages',
  draftHeading: '{category} · {date}',
  delete: 'Delete',
  deleteTitle: 'Delete this message?',
  deleteBody: 'It hasn’t been sent, and it can’t be recovered.',
  deleteFailed: 'Couldn’t delete the message. Please try again.',
});

export const categoryMessages = createMessages('feedback.category', {
  bug: 'Bug',
  idea: 'Idea',
  billing: 'Billing',
  other: 'Other',
});

export const placeholderMessages = createMessages('feedback.placeholder', {
  bug: 'What happened, and what did you expect?',
  idea: 'What would make Sixprime better?',
  billing: 'What went wrong with your plan? Please leave out card details.',
  other: 'What’s on your mind?',
});

export const diagnosticMessages = createMessages('feedback.diagnostic', {
  appVersion: 'App version',
  deviceModel: 'Phone',
  osName: 'System',
  osVersion: 'System version',
  locale: 'Language',
});

export const statusMessages = createMessages('feedback.status', {
  queued: 'Queued',
  sent: 'Sent',
  failed: 'Failed',
});

export const queueMessages = createMessages('feedback.queue', {
  sending: 'Sending…',
  retrying: 'That didn’t go through. Trying again shortly.',
  offline: 'Waiting for a connection',
});
