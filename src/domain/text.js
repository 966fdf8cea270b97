/** Returns "1 photo" or "3 photos". */
export function formatCount(count, singularNoun) {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatPercent(fraction) {
  return `${Math.round(fraction * 100)}%`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, ' ').trim();
}

export function isSameName(firstName, secondName) {
  return firstName.toLowerCase() === secondName.toLowerCase();
}

/** Returns "412 MB" or "1.2 GB", and at least "1 MB". */
export function formatByteCount(byteCount) {
  const megabytes = Math.max(1, Math.round(byteCount / 1e6));
  return megabytes < 1000 ? `${megabytes} MB` : `${(megabytes / 1000).toFixed(1)} GB`;
}
