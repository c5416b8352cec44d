export interface Entitlement {
    premium: boolean;
    expiresAt: string | null;
    productId: string;
    appUserId: string;
}

export interface Account {
    appUserId: string;
    /** Null for a device-only account. */
    email: string | null;
}

export const FREE_PLAN: Entitlement = { premium: false, expiresAt: null, productId: '', appUserId: '' };

export function isPremiumAt({ premium, expiresAt }: Entitlement, now: number): boolean {
    return premium && (expiresAt === null || now < Date.parse(expiresAt));
}
