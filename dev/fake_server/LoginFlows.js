import {randomUUID} from 'node:crypto';

const FLOW_LIFETIME_MS = 20 * 60 * 1000;

/** The login flows that have started and whose result is not yet collected. */
export class LoginFlows {
  flows = [];

  constructor(clock) {
    this.clock = clock;
  }

  getActiveFlows() {
    return this.flows.filter(flow => this.clock.getTime() <= flow.expiresAtMs);
  }

  startFlow(clientName) {
    const flow = {
      clientName,
      loginToken: randomUUID(),
      pollToken: randomUUID(),
      expiresAtMs: this.clock.getTime() + FLOW_LIFETIME_MS,
      credentials: null,
    };
    this.flows = [...this.getActiveFlows(), flow];
    return flow;
  }

  findFlow(loginToken) {
    return this.getActiveFlows().find(flow => flow.loginToken === loginToken);
  }

  approveFlow(flow, account) {
    // The first login yields the documented password, unless it was revoked.
    const isFirstLogin =
      !account.hasLoggedIn && account.appPasswords.has(account.appPassword);
    const appPassword = isFirstLogin ? account.appPassword : randomUUID();
    account.hasLoggedIn = true;
    account.appPasswords.add(appPassword);
    flow.credentials = {loginName: account.loginName, appPassword};
  }

  approveAll(account) {
    this.getActiveFlows()
      .filter(flow => !flow.credentials)
      .forEach(flow => this.approveFlow(flow, account));
  }

  /** Returns the credentials of an approved flow once, and otherwise null. */
  takeCredentials(pollToken) {
    const approvedFlow = this.getActiveFlows().find(
      flow => flow.pollToken === pollToken && flow.credentials,
    );
    this.flows = this.flows.filter(flow => flow !== approvedFlow);
    return approvedFlow?.credentials ?? null;
  }
}
