/** One line for every two bars of melody. These become .lrc files. */
export const TIMED_LYRICS = {
  'Low Tide Lanterns': [
    'The sea has gone to fetch the moon',
    'And left the boats to lean',
    'So bring a lantern, bring it low',
    'We’ll walk where waves have been',
    'The sand is ribbed and cold and bright',
    'The gulls have gone to bed',
    'So bring a lantern, bring it low',
    'There’s a mile of sky to tread',
  ],
  Samphire: [
    'Green between the mud and marsh',
    'Salt on every stem',
    'Take a little, leave the root',
    'Gather it in your hem',
    'Twice a day the water comes',
    'Twice a day it goes',
    'Take a little, leave the root',
    'That’s the way it grows',
  ],
  'Second Summer': [
    'We had packed the deckchairs away',
    'We had found our winter shoes',
    'Then October opened a window',
    'And the whole street heard the news',
    'Here it comes, a second summer',
    'Leave your coat behind the door',
    'Here it comes, a second summer',
    'Warmer than the one before',
    'Here it comes, a second summer',
    'Give us one day more',
  ],
  'Night Ferry': [
    'The ramp comes up, the town slides back',
    'A string of yellow beads',
    'I hold a cup of cooling tea',
    'And a book that no one reads',
    'Carry me over, slow and dark',
    'Further than I can see',
    'Carry me over, slow and dark',
    'From the house that has my key',
    'The wake lies white a little while',
    'And then it is the sea',
  ],
};

/** These go into the file's tags, with no times. */
export const PLAIN_LYRICS = {
  'Borrowed Bicycle': [
    'The saddle’s too high and the bell doesn’t ring',
    'The basket is tied on with garden string',
    'But it’s downhill from here to the end of the pier',
    'And I don’t have to stop for a thing',
    'I’ll have it back by Sunday',
    'I just didn’t say which one',
  ],
};
