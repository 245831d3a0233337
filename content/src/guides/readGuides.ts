import fs from 'node:fs';
import path from 'node:path';
import { applyFrenchTypography } from '@lutrin/lexicon';
import matter from 'gray-matter';
import { parse } from 'yaml';
import { z } from 'zod';
import { listFiles } from '../files';

const frenchText = z.string().min(1).transform(applyFrenchTypography);
const slug = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

const outlineSchema = z.array(
  z.strictObject({
    guide: slug,
    title: frenchText,
    description: frenchText,
    sections: z.array(z.strictObject({ directory: slug, title: frenchText })),
  }),
);

const frontMatterSchema = z.strictObject({
  title: frenchText,
  slug,
  keywords: z.array(frenchText).min(1),
  words: z.array(frenchText),
  related: z.array(slug),
});

export type Article = z.infer<typeof frontMatterSchema> & { fileName: string; markdown: string };

export interface Guide {
  guide: string;
  title: string;
  description: string;
  sections: { directory: string; title: string; articles: Article[] }[];
}

function readArticle(guidesDirectory: string, filePath: string): Article {
  const fileName = path.relative(guidesDirectory, filePath);
  try {
    const { data, content } = matter(fs.readFileSync(filePath, 'utf8'));
    return { ...frontMatterSchema.parse(data), fileName, markdown: content };
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
    throw new Error(`${fileName}: invalid front matter: ${reason}`, { cause: error });
  }
}

/** Returns the guides of `outline.yaml` with their articles, in tree order. */
export function readGuides(guidesDirectory: string): Guide[] {
  const outlinePath = path.join(guidesDirectory, 'outline.yaml');
  if (!fs.existsSync(outlinePath)) return [];
  const unlistedPaths = new Set(listFiles(guidesDirectory, '.md'));
  const guides = outlineSchema.parse(parse(fs.readFileSync(outlinePath, 'utf8'))).map((guide) => ({
    ...guide,
    sections: guide.sections.map((section) => {
      const filePaths = listFiles(
        path.join(guidesDirectory, guide.guide, section.directory),
        '.md',
      );
      filePaths.forEach((filePath) => unlistedPaths.delete(filePath));
      return {
        ...section,
        articles: filePaths.map((filePath) => readArticle(guidesDirectory, filePath)),
      };
    }),
  }));
  if (unlistedPaths.size > 0)
    throw new Error(
      `Articles outside the sections of outline.yaml: ${[...unlistedPaths].join(', ')}`,
    );
  return guides;
}
