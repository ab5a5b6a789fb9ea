interface CreditGroup {
  title: string;
  projects: readonly { name: string; license: string }[];
}

/** The projects that ship in the app. THIRD_PARTY_NOTICES.md has their copyright notices. */
export const CREDIT_GROUPS: readonly CreditGroup[] = [
  {
    title: 'Counting',
    projects: [
      { name: 'MediaPipe BlazePose', license: 'Apache 2.0' },
      { name: 'LiteRT', license: 'Apache 2.0' },
      { name: 'VisionCamera', license: 'MIT' },
      { name: 'Fast TFLite', license: 'MIT' },
      { name: 'Resize Plugin', license: 'MIT' },
      { name: 'libyuv', license: 'BSD' },
      { name: 'Worklets Core', license: 'MIT' },
    ],
  },
  {
    title: 'Look and feel',
    projects: [
      { name: 'Inter typeface', license: 'OFL 1.1' },
      { name: 'Lucide icons', license: 'ISC' },
      { name: 'Reanimated and Worklets', license: 'MIT' },
      { name: 'Gesture Handler', license: 'MIT' },
      { name: 'React Native SVG', license: 'MIT' },
      { name: 'FlashList', license: 'MIT' },
      { name: 'React Native Sound', license: 'MIT' },
      { name: 'Haptic Feedback', license: 'MIT' },
      { name: 'BootSplash', license: 'MIT' },
      { name: 'DateTimePicker', license: 'MIT' },
    ],
  },
  {
    title: 'Foundations',
    projects: [
      { name: 'React and React Native', license: 'MIT' },
      { name: 'React Navigation and Screens', license: 'MIT' },
      { name: 'Safe Area Context', license: 'MIT' },
      { name: 'Async Storage', license: 'MIT' },
      { name: 'React Native Permissions', license: 'MIT' },
      { name: 'Keep Awake', license: 'MIT' },
      { name: 'date-fns', license: 'MIT' },
      { name: 'uuid and Get Random Values', license: 'MIT' },
      { name: 'Zod', license: 'MIT' },
    ],
  },
];
