import type { InputField, Script } from '../library/library.types';

type StarterEntry =
  | { section: string }
  | (Pick<InputField, 'placeholder' | 'choices'> & { defaultValue?: string })
  | Pick<Script, 'buttonTitle' | 'content'>;

export const STARTER_PLATFORM_NAME = 'Gig Delivery';

function script(buttonTitle: string, content: string): StarterEntry {
  return { buttonTitle, content };
}

/**
 * The workflow, top to bottom. Scripts are plain ASCII and fit one SMS when filled: a single
 * curly quote or emoji would cut an SMS from 160 characters to 70.
 */
export const STARTER_WORKFLOW: readonly StarterEntry[] = [
  { section: 'Every order' },
  { placeholder: 'Customer Name' },
  { placeholder: 'ETA minutes', choices: ['2', '5', '10', '15', '20'] },
  script(
    'On my way',
    "Hi {Customer Name}, I have your order and I'm on my way. See you in about {ETA minutes} min.",
  ),
  script("I'm outside", "Hi {Customer Name}, I'm outside with your order."),
  { placeholder: 'Drop Spot', choices: ['front door', 'side door', 'lobby', 'garage'] },
  script('Dropped off', 'Hi {Customer Name}, I left your order at the {Drop Spot}. Enjoy!'),

  { section: 'Pickup' },
  { placeholder: 'Store', defaultValue: 'the store' },
  script(
    'Heading to the store',
    "Hi {Customer Name}, this is {My Name}. I'm heading to {Store} now to pick up your order.",
  ),
  { placeholder: 'Wait minutes', choices: ['5', '10', '15', '20'] },
  script(
    'Order not ready yet',
    "I'm at {Store} and your order needs about {Wait minutes} more min. I'll head your way as soon as it's ready.",
  ),
  script(
    'Still waiting',
    "I'm still at {Store} waiting for your order, sorry for the delay. I'll message you as soon as I have it.",
  ),
  script(
    'Being remade',
    "Your order is being remade at {Store}, so it will take a little longer. I'm staying here until it's ready.",
  ),
  script(
    'Store is closed',
    "Sorry, {Store} is closed, so I can't pick up your order. Please contact support in the app for next steps.",
  ),
  script(
    'Bag is sealed',
    "Your order came sealed from {Store}, so I can't see inside. If anything is missing or wrong, please report it in the app.",
  ),

  { section: 'Shopping' },
  script(
    'Starting to shop',
    "Hi {Customer Name}, I'm starting to shop for your order at {Store}. Please keep your phone close in case anything is sold out.",
  ),
  { placeholder: 'Item' },
  script(
    'Sold out, your choice?',
    "They're out of {Item} today. Would you like something else, or should I leave that out?",
  ),
  { placeholder: 'Substitute' },
  script(
    'Offer a swap',
    "They're out of {Item}, but they do have {Substitute}. Would you like that instead?",
  ),
  script(
    'No reply, swapped',
    "They were out of {Item}, so I picked {Substitute} instead. If that doesn't work for you, please tell me before I check out.",
  ),
  script(
    'No reply, left out',
    "They were out of {Item}, so I left that off your order. If you'd like something else, please tell me before I check out.",
  ),
  script(
    'Checking out soon',
    "I'm almost done shopping and about to check out. If you have any last changes, please tell me now.",
  ),

  { section: 'On the road' },
  script(
    'One stop before you',
    "I have your order, with one other stop before yours. I'll message you when I'm headed your way.",
  ),
  script(
    'Traffic delay',
    "Traffic is slow, so I'm running a little late. I have your order and will be there as soon as I can.",
  ),
  script(
    'Bad weather',
    'The weather is slowing me down, so I may be a little late. Thanks for bearing with me.',
  ),
  script(
    'Outside light please',
    "I'm almost there, and house numbers are hard to see in the dark. Could you turn on an outside light?",
  ),
  script(
    'Change address in the app',
    'Sorry, I can only deliver to the address on the order. Please change it in the app, or ask support there to do it.',
  ),

  { section: 'Finding you' },
  script(
    'Need gate code',
    "I'm at the gate with your order and can't get in. Could you send me the gate code or buzz me in?",
  ),
  script(
    'Which unit?',
    "I'm at your building, but I don't see a unit number on the order. Which unit are you in?",
  ),
  script(
    "Can't find the address",
    "I'm close by but can't find your address. Could you send me a landmark or quick directions?",
  ),
  script(
    'Loose dog',
    "I'm here with your order, but there's a dog loose outside. Could you bring it in or meet me at the street?",
  ),
  script(
    'Meet me at my vehicle',
    "I'm here with your order but can't get to your door. Could you meet me outside at my {My Vehicle}?",
  ),

  { section: 'Hand-over' },
  script(
    'Have your PIN ready',
    'This order needs the PIN from your app. Please have it ready to tell me at the door.',
  ),
  script(
    'No answer, timer running',
    "I'm here with your order but can't reach you, so the app's wait timer has started. Please reply or come to the door.",
  ),
  script(
    'Timer ended, see photo',
    "I couldn't reach you before the timer ended, so I left your order in the safest spot I could find. The photo in the app shows where.",
  ),
  script(
    'Problem with the order',
    "Sorry, there's a problem with your order and I'm contacting support about it. I'll update you as soon as I know more.",
  ),

  { section: 'Alcohol' },
  script(
    'Have your ID ready',
    'Your order includes alcohol, so I need to check your ID in person. Please have a valid photo ID ready at the door.',
  ),
  script(
    "No answer, can't leave it",
    "I'm here, but your order includes alcohol, so I can't leave it at the door. Please meet me with your ID, or I'll have to return it.",
  ),
  script(
    "Can't hand it over",
    "I'm sorry, the delivery rules don't let me hand over the alcohol, so I have to return it. Support in the app can help from here.",
  ),

  { section: 'About me' },
  { placeholder: 'My Name', defaultValue: 'your driver' },
  { placeholder: 'My Vehicle' },
];
