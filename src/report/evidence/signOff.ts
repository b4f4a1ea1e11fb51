import {
  getSignaturePath,
  SIGNATURE_SIZE,
  type Signer,
  type SignOff,
} from '../../domain/signOff/signOff';
import { formatTimestamp } from '../../domain/text/dates';
import { attachHeading, renderNote, renderParagraphs } from '../html/blocks';
import { html, type Html } from '../html/html';

function renderSigner(role: string, { name, signature }: Signer): Html {
  const viewBox = `0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`;
  return html`<div class="signer">
    ${
      signature.length === 0
        ? html`<p class="signature">Not signed</p>`
        : html`<svg class="signature strokes" viewBox="${viewBox}">
            <path d="${getSignaturePath(signature)}" />
          </svg>`
    }
    <p class="name"><bdi>${name}</bdi></p>
    <p class="neutral">${role}</p>
  </div>`;
}

export function renderSignOff({ inspector, factory, factoryComment, signedAt }: SignOff): Html[] {
  const signatures = html`<div class="unbreakable">
    <div class="signers">
      ${renderSigner('Inspector', inspector)}${renderSigner('Factory representative', factory)}
    </div>
    ${renderNote(`Signed off ${formatTimestamp(signedAt)}`)}
  </div>`;
  const comment = renderParagraphs(factoryComment, 'inset');
  if (comment.length === 0) return [signatures];
  const commentHeading = html`<p class="paragraph inset"><b>Factory comment</b></p>`;
  return [...attachHeading(commentHeading, comment), signatures];
}
