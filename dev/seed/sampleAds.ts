import type { Ad } from '@/domain/ad';

/** Invented advertisers. */
export const SAMPLE_ADS: Ad[] = [
  {
    id: 'crumb-and-candle',
    advertiser: 'Crumb & Candle Bakery',
    headline: 'Birthday cakes, delivered',
    callToAction: 'Order',
    url: 'https://example.com/crumb-and-candle',
  },
  {
    id: 'tumbletown',
    advertiser: 'Tumbletown Play Barn',
    headline: 'They bounce, we tidy up',
    callToAction: 'Book',
    url: 'https://example.com/tumbletown',
  },
];
