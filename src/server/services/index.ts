import { type AccreditationService, createAccreditationService } from './accreditation.service';
import type { ServiceContext } from './context';
import { createPasskeyService, type PasskeyService } from './passkey.service';
import { createPullService, type PullService } from './pull.service';
import { createPushService, type PushService } from './push.service';
import { createSessionService, type SessionService } from './session.service';
import { createSignInCodeService, type SignInCodeService } from './signInCode.service';
import { createTeamService, type TeamService } from './team.service';

export interface Services {
  context: ServiceContext;
  accreditation: AccreditationService;
  passkeys: PasskeyService;
  pull: PullService;
  push: PushService;
  sessions: SessionService;
  signInCodes: SignInCodeService;
  team: TeamService;
}

export function createServices(context: ServiceContext): Services {
  return {
    context,
    accreditation: createAccreditationService(context),
    passkeys: createPasskeyService(context),
    pull: createPullService(context),
    push: createPushService(context),
    sessions: createSessionService(context),
    signInCodes: createSignInCodeService(context),
    team: createTeamService(context),
  };
}
