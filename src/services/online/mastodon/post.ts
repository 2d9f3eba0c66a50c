const LINK = /https?:\/\/[^\s/]+\.\S+/g;
const LINK_LENGTH = 23;
const BREAK = '\n\n';
const WORD_JOINER = '\u2060';

/** Mastodon counts a joined emoji as one, and so allows a little more than this does. */
const lengthOf = (text: string): number => [...text.replace(LINK, 'x'.repeat(LINK_LENGTH))].length;

/** The part of a post that the user cannot edit. Where a server allows too little, the title gives way. */
function captionOf(title: string, creditText: string, maxCharacters: number): string {
  // An @ in a title must not notify whoever has that name.
  const letters = [...title.replaceAll('@', `@${WORD_JOINER}`)];
  for (let kept = letters.length; kept > 0; kept--) {
    const caption = `“${letters.slice(0, kept).join('')}${kept < letters.length ? '…' : ''}”\n${creditText}`;
    if (lengthOf(caption) <= maxCharacters) return caption;
  }
  return creditText;
}

/** The post as it will be sent, and how many more characters would fit. Below 0 it cannot be sent. */
export function composePost(words: string, title: string, creditText: string, maxCharacters: number) {
  const caption = captionOf(title, creditText, maxCharacters);
  const text = words.trim() ? words.trim() + BREAK + caption : caption;
  return { text, caption, room: maxCharacters - lengthOf(text) };
}
