import { ActionsOn, mustBeAdmin, noInput, type RuleContext } from '../core/action';
import { notFound, refusal } from '../core/refusal';
import { isLastAdmin } from './departure';
import { accessFields, householdFields, households, members, startingModules, type Member } from './household';

const lastAdmin = refusal(409, 'last_admin', 'A household needs an administrator. Make someone else one first.');

function mustLeaveAnAdmin(without: Member, context: RuleContext): void {
  if (isLastAdmin(context.members, without.id)) throw lastAdmin();
}

function mustBeHere(member: Member): void {
  if (member.leftAt !== null) throw notFound(`${member.displayName} has already left this household.`);
}

export const householdActions = {
  edit: new ActionsOn(households).edit(householdFields.partial(), (edited, before, context) => {
    mustBeAdmin(context);
    const isRegionStale =
      edited.holidayCountry !== before.holidayCountry && edited.holidayRegion === before.holidayRegion;
    return isRegionStale ? { ...edited, holidayRegion: null } : edited;
  }),
};

const onMember = new ActionsOn(members);

/** These touch the member's own space too, so the server's household service runs them and no device does. */
export const memberActions = {
  edit: onMember.record('edit', accessFields.partial(), (member, { role = member.role, allowedModules }, context) => {
    mustBeAdmin(context);
    mustBeHere(member);
    if (role !== 'admin') mustLeaveAnAdmin(member, context);
    const unchanged = role === member.role ? member.allowedModules : startingModules(role);
    return { ...member, role, allowedModules: role === 'child' ? (allowedModules ?? unchanged) : [] };
  }),

  delete: onMember.record('delete', noInput, (member, _input, context) => {
    if (member.id !== context.actor.userId) mustBeAdmin(context);
    mustBeHere(member);
    mustLeaveAnAdmin(member, context);
    return { ...member, leftAt: context.now };
  }),
};
