export interface DocumentSection {
  heading: string;
  body: string;
}

export interface AppDocument {
  title: string;
  sections: DocumentSection[];
}

export const DOCUMENTS = {
  disclaimer: {
    title: 'Health and safety',
    sections: [
      {
        heading: 'Ideas, not medical advice',
        body: 'Daylark gives activity ideas. It does not know your health.',
      },
      {
        heading: 'You decide',
        body: 'You take part at your own risk. Stop if you have pain, feel dizzy or cannot catch your breath.',
      },
      {
        heading: 'Ask your doctor',
        body: 'Consult a doctor before any strenuous activity.',
      },
    ],
  },
  privacy: {
    title: 'Privacy',
    sections: [
      {
        heading: 'On your phone',
        body: 'Your adventures, notes and settings are kept on this phone. Without an account, Daylark sends nothing anywhere. It has no adverts and no tracking.',
      },
      {
        heading: 'Your phone’s own backup',
        body: 'If your phone backs up to iCloud or Google, that backup includes your Daylark notes and your sign-in.',
      },
      {
        heading: 'With an account',
        body: 'Your email address, adventures, notes, moods, settings and subscription status are stored for us by Google Firebase, so that you can move to a new phone. Other users cannot see them. We do not sell them.',
      },
      {
        heading: 'Links and sharing',
        body: 'How-to links open other people’s websites, which have their own privacy terms. Whatever you share or print goes only where you send it. Read aloud uses your phone’s own voice service.',
      },
      {
        heading: 'Your copy, your choice',
        body: 'In Settings, “Download my data” gives you every record, and “Delete all my data” clears this phone. Deleting your account also removes your backup. We then keep only a random account number, so that another phone cannot bring the backup back.',
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'Using Daylark',
        body: 'Daylark is for your own personal use. It gives activity ideas, not medical advice, and you take part at your own risk.',
      },
      {
        heading: 'What is free',
        body: 'Your daily adventure, the core library, your last two weeks of history and a backup account are free.',
      },
      {
        heading: 'Daylark Plus',
        body: 'A subscription renews at the price shown until you cancel it in your phone’s app store. A free trial becomes a paid subscription unless you cancel at least a day before it ends. Deleting the app or your account does not cancel it.',
      },
      {
        heading: 'If Plus ends',
        body: 'Nothing is deleted. Older days are locked until you subscribe again, and you can always download your data.',
      },
      {
        heading: 'Your notes and other websites',
        body: 'What you write belongs to you. How-to links lead to websites that we do not run or control.',
      },
    ],
  },
  credits: {
    title: 'Credits',
    sections: [
      {
        heading: 'Pictures',
        body: 'Fluent Emoji, copyright Microsoft, and Ionicons, copyright Ionic. Both are used under the MIT License.',
      },
      {
        heading: 'Lettering',
        body: 'Outfit and Inter, copyright their project authors, are used under the SIL Open Font License.',
      },
    ],
  },
} satisfies Record<string, AppDocument>;

export type DocumentId = keyof typeof DOCUMENTS;
