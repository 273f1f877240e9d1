// What runs in the worker pool.
import '../../plumbing/strings.js';
import { comparisonPaper } from '@lukluk/domain/documents/comparisonPaper';
import { quotationPaper } from '@lukluk/domain/documents/quotationPaper';
import { paperPage } from './page/paperPage.js';
import { paperPdf } from './pdf/paperPdf.js';

const PAPERS = { quotation: quotationPaper, comparison: comparisonPaper };

const paperOf = ({ kind, language, subject, ...asked }) => PAPERS[kind](language, subject, asked);

export const pdf = (input) => paperPdf(paperOf(input), input.logos);

export const page = (input) => paperPage(paperOf(input), input.token);
