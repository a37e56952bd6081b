export interface OidcConfig {
  issuer: string;
  clientId: string;
  /** Sent as the `audience` parameter, for providers that select the API by it. */
  audience?: string;
  /** The provider's page where a user deletes their account. */
  accountUrl: string;
}

/** Shown in the 特定商取引法 notice, the terms and the privacy policy. */
export interface SellerDetails {
  name: string;
  representative: string;
  address: string;
  phone: string;
  email: string;
}

export interface AppConfig {
  apiUrl: string;
  /** Where the all-rates document is published. Defaults to the API's `/v1/rates`. */
  ratesUrl?: string;
  oidc: OidcConfig;
  seller: SellerDetails;
}
