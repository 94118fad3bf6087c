function parseBlocks(text) {
  return text
    .split(/\n\s*\n|\n(?=- )/)
    .map((block) => block.replace(/\s+/g, " ").trim())
    .filter(Boolean)
    .map((block) => ({
      text: block.replace(/^- /, ""),
      isListItem: block.startsWith("- "),
    }));
}

/**
 * Parses the Markdown subset of app/docs/: "## " sections, paragraphs and "- " list items.
 * The "# " title is dropped, because the screen's header shows it.
 */
export function parseDocument(markdown) {
  const [introduction, ...sections] = markdown
    .replace(/^# .*/, "")
    .split(/^## /m);
  return {
    introduction: parseBlocks(introduction),
    sections: sections.map((section) => {
      const [heading, ...blocks] = parseBlocks(section);
      return { heading: heading.text, blocks };
    }),
  };
}
