import type { ArticleFigure } from "@lavina/domain";
import type { ComponentType } from "react";
import { RoseFigure } from "./RoseFigure";
import { ScaleFigure } from "./ScaleFigure";
import { SearchFigure } from "./SearchFigure";
import { SlopeFigure } from "./SlopeFigure";
import { SurvivalFigure } from "./SurvivalFigure";
import { ThreeByThreeFigure } from "./ThreeByThreeFigure";

export const FIGURES: Record<ArticleFigure, ComponentType> = {
  scale: ScaleFigure,
  rose: RoseFigure,
  slope: SlopeFigure,
  threeByThree: ThreeByThreeFigure,
  search: SearchFigure,
  survival: SurvivalFigure,
};
