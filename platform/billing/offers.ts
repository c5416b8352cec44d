import { fetchProducts, type ProductOrSubscription } from 'expo-iap';

export interface Offer {
    id: string;
    price: string;
    /** Google Play's handle on the price that was shown. */
    offerToken?: string;
}

function offerOf(product: ProductOrSubscription): Offer[] {
    const { id } = product;
    if (product.platform === 'ios') return [{ id, price: product.displayPrice }];
    // A trial or a discount has phases before the recurring one; the base plan has that one alone.
    const basePlan = product.subscriptionOffers?.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1);
    return basePlan?.offerTokenAndroid ? [{ id, price: basePlan.displayPrice, offerToken: basePlan.offerTokenAndroid }] : [];
}

/** Those of the products that the store will sell. */
export async function fetchOffers(skus: string[]): Promise<Offer[]> {
    const products = await fetchProducts({ skus, type: 'subs' });
    return products?.flatMap(offerOf) ?? [];
}
