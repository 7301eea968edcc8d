import { createAccountService } from './account/createAccountService';
import { createAlertsService } from './alerts/createAlertsService';
import { createBlocksService } from './blocks/createBlocksService';
import { createCatalogueService } from './catalogue/createCatalogueService';
import { createChatService } from './chat/createChatService';
import { createDealerService } from './dealer/createDealerService';
import { createDetailService } from './detail/createDetailService';
import { createListingsService } from './listings/createListingsService';
import { createModerationService } from './moderation/createModerationService';
import { createOffersService } from './offers/createOffersService';
import { createPhotosService } from './photos/createPhotosService';
import { createPricingService } from './pricing/createPricingService';
import { createPrivacyService } from './privacy/createPrivacyService';
import { createPromotionService } from './promotion/createPromotionService';
import { createSalesService } from './sales/createSalesService';
import { createSavedService } from './saved/createSavedService';
import { createSellersService } from './sellers/createSellersService';
import { createSharingService } from './sharing/createSharingService';
import { connectBackend } from './firebase/connectBackend';
import type { Adapters, AppConfig } from './types';

export function createLazyServices(config: AppConfig, adapters: Adapters) {
  const backend = connectBackend(config, adapters);
  return {
    account: createAccountService(backend),
    alerts: createAlertsService(backend),
    blocks: createBlocksService(backend),
    catalogue: createCatalogueService(backend),
    chat: createChatService(backend),
    dealer: createDealerService(backend),
    detail: createDetailService(backend),
    listings: createListingsService(backend),
    moderation: createModerationService(backend),
    offers: createOffersService(backend),
    photos: createPhotosService(backend),
    pricing: createPricingService(backend),
    privacy: createPrivacyService(backend),
    promotion: createPromotionService(backend),
    sales: createSalesService(backend),
    saved: createSavedService(backend),
    sellers: createSellersService(backend),
    sharing: createSharingService(backend),
  };
}

export type LazyServices = ReturnType<typeof createLazyServices>;
