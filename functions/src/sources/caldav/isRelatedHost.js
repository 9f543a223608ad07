/**
 * Providers that keep an account on a sibling of the host that members enter. Siblings are not
 * related in general: two hosts under `co.uk`, or under a dynamic DNS domain, have different owners.
 */
const SHARDED_PROVIDER_DOMAINS = ['icloud.com', 'icloud.com.cn'];

const isInDomain = (hostname, domain) => hostname === domain || hostname.endsWith(`.${domain}`);

/** Whether `hostname` may receive the credentials that the member entered for `accountHostname`. */
export function isRelatedHost(hostname, accountHostname) {
  const providerDomain = SHARDED_PROVIDER_DOMAINS.find((domain) =>
    isInDomain(accountHostname, domain),
  );
  return isInDomain(hostname, providerDomain ?? accountHostname.replace(/^www\.(?=.+\.)/, ''));
}
