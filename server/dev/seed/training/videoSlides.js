export const SLIDE_DURATION_SEC = 10;

/** Invented sample content. Each slide is `[Ionicons name, heading, text]`. */
export const TRAINING_VIDEOS = [
  {
    title: 'Your first visit',
    topic: 'installation',
    required: true,
    keyPoints: [
      'Bring your licence, your vehicle and its keys.',
      'Check in from the app up to 60 minutes before you start.',
      'Allow about 90 minutes for the installation.',
      'You can reschedule or cancel until 24 hours before.',
    ],
    slides: [
      ['construct', 'Your first visit', 'What to bring, and what happens at the centre.'],
      ['document-text', 'Upload ahead', 'Send your documents from the app to shorten your visit.'],
      ['id-card', 'Bring three things', 'Your licence, your vehicle and its keys.'],
      [
        'qr-code',
        'Check in on the app',
        'Check-in opens 60 minutes before. Show the code at the desk.',
      ],
      ['time', 'Allow 90 minutes', 'A technician fits the device and tests it with you.'],
      ['calendar', 'Plans changed?', 'Reschedule or cancel until 24 hours before your visit.'],
      [
        'checkmark-circle',
        'Then drive away',
        'The app shows your device as soon as it is installed.',
      ],
    ],
  },
  {
    title: 'Driving with your device',
    topic: 'driving',
    required: true,
    keyPoints: [
      'The device limits acceleration at the speed limit. It never brakes or steers.',
      'Road signs always come first, even if the display differs.',
      'Leave extra room to merge, and brake as usual downhill.',
      'Never unplug the device. Call before any work on the battery.',
    ],
    slides: [
      ['speedometer', 'Driving with your device', 'How speed assist feels on the road.'],
      ['power', 'Start as usual', 'Wait for the display to show a speed limit before you move.'],
      [
        'navigate',
        'It knows the limit',
        'The device matches your position to a map of speed limits.',
      ],
      ['speedometer', 'At the limit', 'Pressing the pedal harder will not make you go faster.'],
      ['car-sport', 'You stay in control', 'The device never brakes or steers for you.'],
      ['trending-down', 'Going downhill', 'Your vehicle can still gain speed, so brake as usual.'],
      ['git-merge', 'Leave more room', 'Wait for a longer gap before you merge or pass.'],
      ['warning', 'Signs come first', 'If a sign and the display differ, follow the sign.'],
      ['battery-charging', 'Keep it connected', 'Call the program before any work on the battery.'],
      ['build', 'Something wrong?', 'Stop somewhere safe, then book a service visit in the app.'],
    ],
  },
  {
    title: 'If you are locked out',
    topic: 'unlock',
    required: true,
    keyPoints: [
      'Buy an unlock code from Home, then enter its 8 digits on the device.',
      'A code lasts 72 hours, and you can read it without a connection.',
      "If the code doesn't work, call the program before you buy another.",
    ],
    slides: [
      ['lock-closed', 'If you are locked out', 'An unlock code gets you moving again.'],
      ['card', 'Buy a code', 'Tap Unlock code on Home, check the fee and pay.'],
      ['keypad', 'Enter 8 digits', 'Type the code on your device while you are parked.'],
      ['hourglass', 'It lasts 72 hours', 'Your code stays in the app, even with no signal.'],
      ['call', 'Still locked?', 'Call the program before you buy another code.'],
    ],
  },
  {
    title: 'Payments and autopay',
    topic: 'payments',
    required: false,
    keyPoints: [
      'Home shows your balance and when it is due.',
      'Autopay pays the full balance on the day you choose.',
      'Every receipt is under Payments.',
    ],
    slides: [
      ['wallet', 'Payments and autopay', 'Home shows what you owe and when it is due.'],
      ['card', 'Pay in two taps', 'Pay all or part of your balance with a saved card.'],
      ['repeat', 'Turn on autopay', 'Pick a day from 1 to 28. Autopay covers the full balance.'],
      ['receipt', 'Keep your proof', 'Every receipt is saved under Payments.'],
    ],
  },
].map(({ keyPoints, ...video }) => ({
  ...video,
  summary: keyPoints.join('\n'),
  durationSec: video.slides.length * SLIDE_DURATION_SEC,
  fileName: `${video.topic}.mp4`,
}));
