import type { Schemas } from '../../api/types';

export interface Question {
  question: string;
  answer: string;
}

export const QUESTIONS: Record<Schemas['Role'], Question[]> = {
  customer: [
    {
      question: 'Can I cancel a booking?',
      answer:
        'Yes, until the driver sets off. Open the booking and tap Cancel. Whatever you paid goes back to your wallet at once.',
    },
    {
      question: 'What if no driver accepts?',
      answer:
        'We offer your booking to the next nearest driver at the same price. If nobody accepts within 10 minutes, it is cancelled and refunded in full.',
    },
    {
      question: 'My mobile money prompt didn’t come',
      answer:
        'On MTN, dial *170# and choose My Wallet, then My Approvals. On Telecel or AT, dial *110#. Money that arrives late goes into your wallet. Soako never asks for your PIN.',
    },
    {
      question: 'How does contactless pickup work?',
      answer:
        'Pay in advance and leave your bins outside. You don’t need to be home, and the driver sends a photo when it’s done.',
    },
    {
      question: 'When is a subscription charged?',
      answer:
        'Each pickup is paid from your wallet 24 hours before its time. If the balance is short, the subscription pauses and we tell you.',
    },
    {
      question: 'Something went wrong with a job',
      answer:
        'Open it under Bookings and tap Report a problem. Our answer appears on that booking and in your notifications.',
    },
  ],
  driver: [
    {
      question: 'Why am I getting no requests?',
      answer:
        'You get requests for now while you are verified, online, within 15 km and not on a job. Keep Location on so that Soako knows where you are.',
    },
    {
      question: 'How long do I have to accept?',
      answer: 'After 3 minutes without an answer, a request can move to the next driver.',
    },
    {
      question: 'Do I collect cash?',
      answer:
        'Only when the job says so. You confirm the cash as you complete it. Every other job is already paid.',
    },
    {
      question: 'What if I can’t finish a job?',
      answer:
        'Open the job, say that you can’t complete it and give the reason. The customer is refunded in full.',
    },
    {
      question: 'How am I paid?',
      answer:
        'Earnings lists your cash and prepaid jobs. Soako pays out prepaid jobs outside the app, so ask support about a payout.',
    },
  ],
};
