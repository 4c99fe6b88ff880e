import type { PageText } from './PageText';

export const en: PageText = {
  openApp: 'Open Noventa',
  contactHeading: 'Who runs Noventa',
  notFound: {
    title: 'This link doesn’t work',
    summary:
      'It may have been cut short. Check that you have the whole link, or ask for a new one.',
  },
  signIn: {
    title: 'One more tap',
    summary: 'Open the app on this phone to finish signing in.',
    hint: 'On another device? Enter the 6-digit code from the email in the app.',
  },
  invite: {
    title: 'You’re invited to a pool',
    summary: 'Predict the scores with your friends, and watch the ranking move during the match.',
    button: 'Join in Noventa',
    hint: 'No app yet? Install Noventa, open Pools and join with this code.',
  },
  articles: {
    privacy: {
      title: 'Privacy policy',
      summary:
        'Noventa stores only what its features need. It has no trackers and no ad network, and we don’t sell your data.',
      sections: [
        {
          heading: 'Without an account',
          items: [
            'Your settings and your chat history stay on your phone.',
            'To count your daily assistant questions, we store a hash of your device’s identifier.',
            'To limit abuse, we count some requests under a hash of your IP address, email address or account identifier.',
            'When you report something, we store the reported text.',
            'When you ask for a sign-in email, we store that address with the request.',
          ],
        },
        {
          heading: 'With an account, we also store',
          items: [
            'Your email address, when you signed up and last signed in, and your Google or Apple account’s identifier if you use one. Google also passes on your name and photo, which the app never shows.',
            'Your display name, language, theme, time zone and notification settings.',
            'Your phone’s push token and operating system if you allow notifications, and the time of your last reminder.',
            'The teams and players that you follow.',
            'Your pools, predictions and points, and the pools that you were removed from.',
            'Your questions to the assistant, its answers and your daily question count.',
            'Your subscription’s store reference and expiry date. We never see your payment details.',
            'Which reports you sent, and reports that others sent about your display name or a pool’s name.',
          ],
        },
        {
          heading: 'What other fans see',
          paragraphs: [
            'Every signed-in fan can see your display name, when you joined, and your points in each match on the global leaderboard. Members of your private pools also see your prediction for a match once it has started. No fan sees your email address.',
          ],
        },
        {
          heading: 'Who handles data for us',
          items: [
            'Google (Firebase) runs sign-in, the database and our servers.',
            'Our email provider receives your address, to deliver sign-in emails.',
            'Once you agree, our language model provider receives your questions, your recent conversation, your language and time zone, and your pools’ names, leaders and points when you ask about them. It never receives your account’s email address.',
            'If you are in the top five of a pool or of the global leaderboard, that provider also receives your display name and points when another member asks about it.',
            'Apple and Google deliver notifications and handle purchases.',
          ],
          paragraphs: [
            'All data is encrypted in transit. It may be processed outside your country.',
          ],
        },
        {
          heading: 'How long we keep it',
          paragraphs: [
            'Account data stays until you delete it. Sign-in requests and counters are deleted automatically within a few days, and reports after 90 days. Server logs, which can hold IP addresses and account identifiers, are kept for 30 days.',
          ],
        },
        {
          heading: 'Your choices',
          paragraphs: [
            'In Settings you can change your name, turn notifications off and delete your account with all its data. In Assistant you can clear your chat. For a copy of your data, or any other request or complaint, write to us.',
          ],
        },
      ],
    },
    terms: {
      title: 'Terms of use',
      summary: 'By using Noventa you agree to these terms.',
      sections: [
        {
          heading: 'An unofficial app',
          paragraphs: [
            'Noventa is not affiliated with or endorsed by the tournament’s organisers or any football association, team or player. Scores and statistics can be late or wrong, and the service can be interrupted.',
          ],
        },
        {
          heading: 'Pools are for fun',
          paragraphs: [
            'Noventa takes no bets and pays no prizes. Predictions lock at kickoff and are scored on the 90-minute result. When a result is corrected, points are corrected too.',
          ],
        },
        {
          heading: 'AI content',
          paragraphs: [
            'Answers, reports and suggested scores are generated automatically and can be wrong. They are for fun, not advice. The assistant has a daily question limit.',
          ],
        },
        {
          heading: 'Fair play',
          paragraphs: [
            'Don’t use a display name or pool name that is hateful, obscene or misleading, and don’t interfere with the service. You can report a name or an AI answer in the app. We may change names or close accounts that break these rules.',
          ],
        },
        {
          heading: 'Premium',
          paragraphs: [
            'Premium is a subscription sold by the App Store or Google Play, at the price shown before you buy. It renews automatically until you cancel it in your store account, at least 24 hours before the period ends. The store handles refunds.',
          ],
        },
        {
          heading: 'Ending and changes',
          paragraphs: [
            'You can delete your account at any time. We publish changes to these terms on this page. Nothing here limits the rights that your country’s consumer law gives you.',
          ],
        },
      ],
    },
    'delete-data': {
      title: 'Delete your data',
      summary: 'You can delete your Noventa account and all its data at any time.',
      sections: [
        {
          heading: 'In the app',
          steps: [
            'Open Settings from Home.',
            'Tap your name to open Account.',
            'Tap “Delete my data” and confirm.',
          ],
          paragraphs: [
            'Your account closes at once, and the rest is normally gone within minutes. This can’t be undone.',
          ],
        },
        {
          heading: 'Without the app',
          paragraphs: [
            'Write to the address below from your account’s email address, and we will delete the account for you.',
          ],
        },
        {
          heading: 'What is deleted',
          items: [
            'Your sign-in details, profile, settings and push token.',
            'Your favourites, predictions, points and pool memberships.',
            'Your chat history and question counts.',
            'Our records of your subscription and reminders, and reports by you or about your display name.',
          ],
        },
        {
          heading: 'What remains',
          items: [
            'A pool that you own passes to its longest-standing member. An empty pool is deleted.',
            'A Premium subscription continues until you cancel it in the App Store or Google Play.',
            'A report about a pool’s name expires after 90 days.',
            'Server logs expire after 30 days.',
          ],
        },
      ],
    },
  },
};
