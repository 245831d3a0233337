declare module 'markdown-it-sup' {
  export default function addSuperscript(markdown: unknown): void;
}
