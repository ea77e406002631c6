/** Returns the collaboration's creator or brand in one shape. */
function getParty({ creator, brand }, role) {
  if (role === 'creator') {
    const { id, displayName, avatar, isDeleted } = creator;
    return { role, id, name: displayName, image: avatar, isDeleted };
  }
  const { id, name, logo, isDeleted } = brand;
  return { role, id, name, image: logo, isDeleted };
}

export function getOtherParty(collaboration, ownRole) {
  return getParty(collaboration, ownRole === 'creator' ? 'brand' : 'creator');
}

export function getPartyByUserId(collaboration, userId) {
  return getParty(collaboration, userId === collaboration.creator.id ? 'creator' : 'brand');
}

/** Returns "You" for the signed-in side, otherwise the party's name. */
export function formatPartyName(party, ownRole) {
  return party.role === ownRole ? 'You' : party.name;
}
