export const feedback = {
  title: 'Feedback',
  kindLabel: 'Kind of message',
  kinds: { cardError: 'Card error', bug: 'Bug', request: 'Request' },
  topicsTitle: 'What looks wrong?',
  optional: 'Optional',
  topics: {
    poemText: 'Poem text',
    reading: 'Reading',
    recitation: 'Recitation',
    decidingSyllables: 'Syllables',
    commentary: 'Meaning, notes',
    author: 'Author, picture',
  },
  hints: {
    bug: 'Sorry about that! What did you do, and what happened?',
    request: 'What would make the app better for you?',
  },
  details: 'Details',
  counter: '{{characterCount}} / {{maxCount}}',
  examples: {
    cardError: 'Example: My book has a different reading.',
    bug: 'Example: The sound stopped during a match.',
    request: 'Example: I would like a slower recitation.',
  },
  errors: {
    blank: 'Write a few words before you send.',
    tooLong: 'This is too long to send. Shorten it to {{maxCount}} characters.',
  },
  attachments: {
    card: 'The poem number and the app version are attached. Your study records are not sent.',
    general: 'The app version is attached. Your study records are not sent.',
  },
  hideKeyboard: 'Hide the keyboard',
  sendByMail: 'Send by email',
  sendFromApp: 'Send from this app',
  backToMessage: 'Back to my message',
  keepWriting: 'Keep writing',
  discard: 'Discard and close',
  done: 'Done',
  steps: {
    confirmingDiscard: {
      title: 'Discard your message?',
      message: 'It has not been sent from here.',
    },
    opened: {
      title: 'Opened in your email app',
      message: 'Once you have sent it from there, you are done. Thank you!',
    },
    copied: {
      title: 'Copied',
      message:
        'No email app is available, so your message was copied. Paste it into an email to {{supportEmail}}, or send it from here.',
    },
    copyFailed: {
      title: 'No email app is available',
      message: 'You can send your message from here.',
    },
    unreachable: {
      title: 'Could not send',
      message: 'Your message is still here. Check your connection and try again.',
    },
    rateLimited: {
      title: 'Too many messages for now',
      message: 'Your message is still here. Wait a while and try again.',
    },
    sent: { title: 'Sent. Thank you!', message: 'Your message helps to improve the app.' },
  },
} as const;
