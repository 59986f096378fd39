export const outbox = {
  send: 'Send',
  name: 'Your name',
  nameMissing: 'Enter your name',
  nameInvalid: 'Use up to %{max} letters',
  offlineDescription: 'You can still send. It goes out when you are back online.',
  statuses: { pending: 'Pending', sent: 'Sent', answered: 'Answered', failed: 'Failed' },
  progress: {
    offline: 'Saved on this phone. It goes out when Miqdar is open and online.',
    sending: 'Sending…',
    retrying: "Couldn't reach the team yet. Trying again shortly.",
    failed: "This couldn't be sent. It is still saved on this phone.",
  },
};
