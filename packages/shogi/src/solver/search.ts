import type { Board } from '../core/board';
import { listChecks } from '../core/checks';
import { lastResortBlocks, listEvasions } from '../core/evasions';
import { NO_MOVE, SQUARE_MASK, type MoveCode } from '../core/move-code';
import { BOTH_SIDES, HAND_KIND } from '../core/piece-code';
import { isBlock, mostForcingFirst, moveToFront } from './ordering';
import { DEPTH_SHIFT, MOVE_MASK, Table } from './table';
import { Variation } from './variation';

/** The length of a mate that is not there within the limit: more than any limit. */
export const NO_MATE = 1000;

/** Ends a search from any depth. Made once, since a stack trace costs more than a small search. */
export const OUT_OF_NODES = new Error('The mate search used up its node budget');

/**
 * A depth-first search of checks and their answers. Each position is searched two moves deeper at
 * a time, so the first mate found in it is its shortest. Lengths count both sides' moves.
 */
export class MateSearch {
  readonly variation: Variation;
  /** How many times a position's moves have been listed and tried. */
  nodes = 0;
  nodeBudget: number;
  private readonly strict: boolean;
  private readonly table = new Table();
  /** By length: the check that last mated, which often mates after the next defence too. */
  private readonly lastMates: MoveCode[] = [];
  /** The keys of the positions on this line in which a block has just been taken. */
  private readonly beingWeighed: number[] = [];

  constructor(board: Board, strict: boolean, nodeBudget: number) {
    this.variation = new Variation(board);
    this.strict = strict;
    this.nodeBudget = nodeBudget;
  }

  /** With the attacker to move: the length of the shortest mate, or `NO_MATE`. */
  attackLength(limit: number): number {
    const known = this.table.recall(this.variation);
    const depth = known >> DEPTH_SHIFT;
    if ((known & MOVE_MASK) !== NO_MOVE) return depth <= limit ? depth : NO_MATE;
    for (let length = depth + 2; length <= limit; length += 2) {
      const check = this.findMatingCheck(length);
      this.table.remember(this.variation, length, check);
      if (check !== NO_MOVE) return length;
    }
    return NO_MATE;
  }

  /** With the defender in check: how many more moves the mate takes, or `NO_MATE`. */
  defenceLength(limit: number): number {
    const known = this.table.recall(this.variation);
    const depth = known >> DEPTH_SHIFT;
    if (depth >= 0 && (known & MOVE_MASK) === NO_MOVE) return depth <= limit ? depth : NO_MATE;
    for (let length = depth < 0 ? 0 : depth + 2; length <= limit; length += 2) {
      if (this.isMatedIn(length)) return length;
    }
    return NO_MATE;
  }

  /** The length of the mate that starts with this check, or `NO_MATE`. */
  lengthWithCheck(check: MoveCode, limit: number): number {
    this.variation.play(check);
    const length = this.defenceLength(limit - 1);
    this.variation.undo();
    return length === NO_MATE ? NO_MATE : length + 1;
  }

  /** How many moves the mate takes from this reply on, or `NO_MATE`. */
  lengthWithReply(reply: MoveCode, limit: number): number {
    this.variation.play(reply);
    const length = this.attackLength(limit - 1);
    this.variation.undo();
    return length === NO_MATE ? NO_MATE : length + 1;
  }

  /** The first move of the shortest mate, given its length. */
  keyMove(length: number): MoveCode {
    return this.table.recall(this.variation) & MOVE_MASK || this.findMatingCheck(length);
  }

  /**
   * Whether the reply is a block that the attacker can take with check, give back, and still
   * mate within `limit` more moves. Never true in a strict search.
   */
  isFutile(reply: MoveCode, limit: number): boolean {
    const { variation } = this;
    const { board } = variation;
    if (this.strict || !isBlock(board, reply)) return false;
    this.countNode();
    variation.play(reply);
    const square = reply & SQUARE_MASK;
    const isFutile = listChecks(board).some(
      (check) => (check & SQUARE_MASK) === square && this.matesWithoutCaptive(check, limit),
    );
    variation.undo();
    return isFutile;
  }

  /** Whether the reply holds out for exactly `length` moves, and not by a futile block. */
  isMainDefence(reply: MoveCode, length: number): boolean {
    return !this.isFutile(reply, length - 2) && this.lengthWithReply(reply, length) === length;
  }

  /** Assumes that there is no shorter mate. */
  private findMatingCheck(length: number): MoveCode {
    this.countNode();
    const { variation } = this;
    let checks = listChecks(variation.board);
    if (length >= 5) checks = mostForcingFirst(variation.board, checks);
    moveToFront(checks, this.lastMates[length] ?? NO_MOVE);
    for (let index = 0; index < checks.length; index++) {
      variation.play(checks[index]);
      const mates = this.isMatedIn(length - 1);
      variation.undo();
      if (mates) return (this.lastMates[length] = checks[index]);
    }
    return NO_MOVE;
  }

  /** Assumes that the defender is not mated sooner. */
  private isMatedIn(length: number): boolean {
    const { variation, table } = this;
    const replies =
      length === 0 ? lastResortBlocks(variation.board) : listEvasions(variation.board);
    if (!replies) return false;
    moveToFront(replies, table.recall(variation) & MOVE_MASK);
    const escape = this.findEscape(replies, length);
    table.remember(variation, length, escape);
    return escape === NO_MOVE;
  }

  /** The first of the replies that outlasts `length` moves. Assumes no sooner mate. */
  findEscape(replies: MoveCode[], length: number): MoveCode {
    this.countNode();
    let sawFutile = false;
    for (let index = 0; index < replies.length; index++) {
      const reply = replies[index];
      if (this.isFutile(reply, length)) sawFutile = true;
      else if (this.lengthWithReply(reply, length) === NO_MATE) return reply;
    }
    return sawFutile && length > 0 ? this.findDelayingBlock(replies, length) : NO_MOVE;
  }

  /**
   * A block is futile only if the mate is as long without it. When no other defence lasts
   * `length` moves, it is the block that gains them (中合), and it counts in full.
   */
  private findDelayingBlock(replies: MoveCode[], length: number): MoveCode {
    if (replies.some((reply) => this.isMainDefence(reply, length))) return NO_MOVE;
    return replies.find((reply) => this.lengthWithReply(reply, length) === NO_MATE) ?? NO_MOVE;
  }

  private matesWithoutCaptive(capture: MoveCode, limit: number): boolean {
    const { variation, beingWeighed } = this;
    const { cells, side } = variation.board;
    const captive = side | (cells[capture & SQUARE_MASK] & HAND_KIND);
    variation.play(capture);
    variation.handOver(captive);
    // With pieces given back, blocks and captures can go round in a circle, which proves nothing.
    const isRepeat = beingWeighed.includes(variation.lockKey);
    beingWeighed.push(variation.lockKey);
    const mates = !isRepeat && this.defenceLength(limit) !== NO_MATE;
    beingWeighed.pop();
    variation.handOver(captive ^ BOTH_SIDES);
    variation.undo();
    return mates;
  }

  private countNode(): void {
    if (this.nodes >= this.nodeBudget) throw OUT_OF_NODES;
    this.nodes++;
  }
}
