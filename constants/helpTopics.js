/** An answer with `requiresUnlockCodes` is shown only where the program sells them. */
export const HELP_TOPICS = [
  {
    title: 'Lockouts',
    answers: [
      {
        question: 'My device is locked. What do I do?',
        answer:
          'Stay parked somewhere safe and call us. If you are in danger, call the emergency services first. Never unplug or open the device.',
      },
      {
        question: 'How do I get an unlock code?',
        answer:
          'Tap Unlock code on Home and pay the fee. Your code appears at once, works for 72 hours and opens without signal. You can buy one even when your account is overdue or suspended.',
        requiresUnlockCodes: true,
      },
      {
        question: 'I paid, but have no code yet',
        answer:
          "Your bank is still confirming the payment, so don't pay again. The code appears on Home as soon as it goes through. If you can't wait, call us.",
        requiresUnlockCodes: true,
      },
    ],
  },
  {
    title: 'Payments',
    answers: [
      {
        question: 'When is my bill due?',
        answer:
          'The monthly fee is added on the first day of your billing month and is due on its last day. Any other charge is due 35 days after it is added. Home always shows your next due date.',
      },
      {
        question: 'What if I pay late?',
        answer:
          'Your account shows Overdue until you pay the late amount, then returns to good standing straight away. Good standing is about payments only: your court or DMV decides whether you have met your order.',
      },
      {
        question: 'Can I be charged twice?',
        answer:
          'No. While one payment is in progress, the app will not start another for the same thing, even if you lose signal or close the app.',
      },
      {
        question: 'What if autopay is declined?',
        answer:
          "We tell you right away and don't try that bill again. Pay it yourself before the due date, and check which card autopay uses.",
      },
    ],
  },
  {
    title: 'Visits',
    answers: [
      {
        question: 'What should I bring?',
        answer:
          'Your vehicle, its keys and your licence. Uploading your documents and watching the training first makes your installation shorter.',
      },
      {
        question: 'Can I change my appointment?',
        answer:
          'Yes, in the app, until 24 hours before it starts. After that, call the centre. Its number is on your appointment.',
      },
      {
        question: 'How do I check in?',
        answer:
          'Check-in opens 60 minutes before your appointment. Tap Check-in on Home, then show the code at the desk.',
      },
      {
        question: 'I missed my appointment',
        answer:
          'Book a new time as soon as you can, and call us, because a missed visit can affect your program.',
      },
    ],
  },
];
